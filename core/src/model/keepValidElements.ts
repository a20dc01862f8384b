import { z } from "zod";

/** An array that omits its invalid elements. Any other value is invalid. */
export function keepValidElements<Element>(schema: z.ZodType<Element>) {
  return z.array(z.unknown()).transform((values) =>
    values.flatMap((value) => {
      const result = schema.safeParse(value);
      return result.success ? [result.data] : [];
    }),
  );
}
