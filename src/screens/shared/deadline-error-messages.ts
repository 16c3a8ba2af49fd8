import type { DeadlineError } from '../../domain/sessions/session-setup';

export const DEADLINE_ERROR_MESSAGES: Record<DeadlineError, string> = {
  tooSoon: 'Pick a time at least 5 minutes from now.',
  tooLate: 'That time has passed. Pick one in the next 12 hours.',
};
