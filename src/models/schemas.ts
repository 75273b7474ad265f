import { object, string, type ObjectSchema, type StringSchema } from 'yup';
import { strings } from '../shared/strings';
import { nameProblem } from './limits';
import { nameKey, type Category, type CategoryLook } from './category';
import { bodyProblem, titleProblem } from './limits';
import { type NotionContent } from './notion';
import { storable } from './text/characters';

const text = (
  problemWith: (value: string) => string | undefined,
): StringSchema<string, object, string | undefined> =>
  string()
    .ensure()
    .transform(storable)
    .test((value = '', { createError }) => {
      const message = problemWith(value);
      // As a function, so that yup does not read `${…}` in a name as its own placeholder.
      return message === undefined || createError({ message: () => message });
    });

export const notionSchema: ObjectSchema<NotionContent> = object({
  title: text(titleProblem).trim(),
  bodyHtml: text(bodyProblem),
  categoryId: string().required(),
});

/** The rules for the category `id`, or for a new one, among the live categories. */
export function categorySchema(live: Category[], id?: string): ObjectSchema<CategoryLook> {
  const takenProblem = (name: string): string | undefined => {
    const taken = live.find(other => other.id !== id && nameKey(other.name) === nameKey(name));
    return taken && strings.categories.nameTaken(taken.name);
  };
  return object({
    name: text(name => nameProblem(name) ?? takenProblem(name)).trim(),
    color: string().required(),
    icon: string().required(),
  });
}
