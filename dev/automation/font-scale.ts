import { Dimensions } from 'react-native';

/** The part of a React fiber that leads from a DOM element to the props of its `Text`. */
interface Fiber {
  memoizedProps: Partial<ScalingProps> | null;
  return: Fiber | null;
}

interface ScalingProps {
  allowFontScaling: boolean;
  maxFontSizeMultiplier: number;
}

/** The elements that react-native-web renders for `Text`, nested `Text` and `TextInput`. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

/**
 * Emulates the OS text size in a browser, which has none: scales the font size and line height of
 * all text within its `maxFontSizeMultiplier`, and reports the scale through `Dimensions`. Call it
 * before the first render. Returns a function that sets the scale.
 */
export function installFontScale(): (fontScale: number) => void {
  let currentScale = 1;
  const styleElement = document.head.appendChild(document.createElement('style'));

  function scaleText(): void {
    styleElement.textContent = '';
    if (currentScale === 1) return;
    const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
    const declarations = elements.map((element) => getDeclarations(element, currentScale));
    elements.forEach((element, index) => element.setAttribute('data-text-index', String(index)));
    styleElement.textContent = declarations
      .map((declaration, index) => `[data-text-index="${index}"] { ${declaration} }`)
      .join('\n');
  }

  // react-native-web resets `fontScale` to 1 on each resize, then passes one object to all listeners.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = currentScale;
  });
  new MutationObserver(scaleText).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });

  return (fontScale) => {
    currentScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
    scaleText();
  };
}

function getDeclarations(element: Element, fontScale: number): string {
  const isScalable = findProp(element, 'allowFontScaling') ?? true;
  // As in React Native, a `maxFontSizeMultiplier` of 0 means no limit.
  const maxScale = findProp(element, 'maxFontSizeMultiplier') || Infinity;
  const scale = isScalable ? Math.min(fontScale, maxScale) : 1;
  const style = getComputedStyle(element);
  return ['font-size', 'line-height']
    .map((property) => ({ property, pixels: parseFloat(style.getPropertyValue(property)) }))
    .filter(({ pixels }) => !Number.isNaN(pixels))
    .map(({ property, pixels }) => `${property}: ${pixels * scale}px !important;`)
    .join(' ');
}

/** react-native-web drops the scaling props, so they are read from the nearest component. */
function findProp<Name extends keyof ScalingProps>(
  element: Element,
  name: Name,
): ScalingProps[Name] | undefined {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    const value = fiber.memoizedProps?.[name];
    if (value !== undefined) return value;
  }
  return undefined;
}
