/** The fields of a form that the learner changed. */
export const changesFrom = <Form extends object>(before: Form, after: Form): Partial<Form> =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => before[name as keyof Form] !== value),
  ) as Partial<Form>;
