// Generates records from their registered schemas alone, so a new record type needs no code here.
import fc from 'fast-check';
import { z } from 'zod';

const MAX_MAGNITUDE = 100_000;
const MAX_EXTRA_LENGTH = 3;
const MAX_TEXT_LENGTH = 12;

function getRange({
  minimum = -Infinity,
  maximum = Infinity,
  exclusiveMinimum = -Infinity,
  exclusiveMaximum = Infinity,
}) {
  return {
    min: Math.max(minimum, exclusiveMinimum + 1, -MAX_MAGNITUDE),
    max: Math.min(maximum, exclusiveMaximum - 1, MAX_MAGNITUDE),
  };
}

function createStringArbitrary({ format, pattern, minLength = 0, maxLength = Infinity }) {
  if (format === 'uuid') return fc.noBias(fc.uuid());
  if (format === 'uri') return fc.webUrl();
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.string({
    unit: 'binary',
    minLength,
    maxLength: Math.min(maxLength, minLength + MAX_TEXT_LENGTH),
  });
}

function createArrayArbitrary({ items, prefixItems, minItems = 0, maxItems = Infinity }) {
  if (prefixItems) return fc.tuple(...prefixItems.map(createArbitrary));
  const maxLength = Math.min(maxItems, minItems + MAX_EXTRA_LENGTH);
  return fc.array(createArbitrary(items), { minLength: minItems, maxLength });
}

function createObjectArbitrary({ properties = {}, required = [] }) {
  const fields = Object.entries(properties).map(([name, property]) => [name, createArbitrary(property)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: required, noNullPrototype: true });
}

const FACTORIES_BY_JSON_TYPE = {
  array: createArrayArbitrary,
  boolean: () => fc.boolean(),
  integer: (jsonSchema) => fc.integer(getRange(jsonSchema)),
  null: () => fc.constant(null),
  // JSON has no negative zero.
  number: (jsonSchema) => fc.double({ ...getRange(jsonSchema), noNaN: true }).map((number) => number || 0),
  object: createObjectArbitrary,
  string: createStringArbitrary,
};

function createArbitrary(jsonSchema) {
  const alternatives = jsonSchema.anyOf ?? jsonSchema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map(createArbitrary));
  if ('const' in jsonSchema) return fc.constant(jsonSchema.const);
  if (jsonSchema.enum) return fc.constantFrom(...jsonSchema.enum);
  const types = [jsonSchema.type ?? 'string'].flat();
  return fc.oneof(...types.map((type) => FACTORIES_BY_JSON_TYPE[type](jsonSchema)));
}

/** Returns an arbitrary of valid records of `recordType`, with unrelated random ids in all id fields. */
export function createRecordArbitrary({ schema }) {
  const arbitrary = createArbitrary(z.toJSONSchema(schema, { unrepresentable: 'any' }));
  return arbitrary.filter((record) => schema.safeParse(record).success);
}
