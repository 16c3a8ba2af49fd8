import { type Schema, ValidationError } from 'yup';

/** The message of the first rule of `schema` that `value` breaks, or null if it is valid. */
export function getValidationError(schema: Schema, value: unknown): string | null {
  try {
    schema.validateSync(value);
    return null;
  } catch (error) {
    if (ValidationError.isError(error)) return error.message;
    throw error;
  }
}
