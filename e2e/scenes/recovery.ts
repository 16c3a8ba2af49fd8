import type { Scene } from '../gallery/scene';

export const scenes: Scene[] = [
  { name: 'database', options: { databaseFault: 'unavailable' } },
  {
    name: 'render',
    async run(app, capture) {
      await app.callServices((services) => {
        services.locale.getPreferences = () => {
          throw new Error('Injected render error.');
        };
      });
      await app.press('Night', 'tab');
      // The dev server lays its own report of the error over the page.
      await app.page.addStyleTag({ content: 'body > :not(#root) { opacity: 0; }' });
      await capture();
      app.problems = app.problems.filter((problem) => !problem.includes('Injected render error'));
    },
  },
];
