import { keepValidElements, ProxyError } from "@evenway/core";
import { z } from "zod";

/** A provider field whose absence or invalid value must not invalidate its parent. */
export function allowMissing<Value>(schema: z.ZodType<Value>) {
  return schema.optional().catch(undefined);
}

/** As `keepValidElements`, but a missing or invalid array is empty. */
export function allowMissingElements<Element>(schema: z.ZodType<Element>) {
  return keepValidElements(schema).catch([]);
}

/** Trimmed text, or undefined when the field is missing or blank. */
export const optionalTextSchema = allowMissing(z.string().trim().min(1));

/** Throws `providerFailed` for an invalid body. The message never quotes the body. */
export function parseProviderBody<Body>(
  schema: z.ZodType<Body>,
  body: unknown,
  endpointName: string,
): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new ProxyError("providerFailed", `Invalid ${endpointName} body`);
  return result.data;
}
