/** Values for a JSON Schema: mostly ones that it allows, and some that no form would send. */
import { mapValues, range } from 'es-toolkit';
import fc from 'fast-check';

const nested = range(500).reduce((inner) => [{ inner }], [] as unknown[]);
const asCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

const ODD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '👩‍👩‍👧', '\u202e', '%', '\\', "'; --", '{"a"}', '<b>x</b>'],
  ...['2027-02-30', '0000-01-01', '9999-12-31', '2027-13-01T25:61:00Z', '0000-01-01T00:00:00Z'],
  ...['1e999', 'NaN', '-0', '99999999999999999999', '__proto__', 'constructor', 'x'.repeat(3000)],
  ...[null, 0, 1e300, '\0', [], {}, [1e300, '\0']].map(asCursor),
];
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 1e308, 5e-324];
const odd = fc.constantFrom(...ODD_TEXT, ...ODD_NUMBERS, null, true, [], {}, [null], nested);

const instants = fc
  .oneof(
    fc.integer({ min: -500, max: 500 }).map((hours) => new Date(Date.now() + hours * 3_600_000)),
    fc.date({ min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true }),
  )
  .map((date) => date.toISOString());

function allowedText({ format, minLength = 0, maxLength = 40 }, ids) {
  if (format === 'uuid') return fc.constantFrom(...ids);
  if (format === 'email') return fc.emailAddress();
  if (format === 'date-time') return instants;
  if (format === 'date') return instants.map((instant) => instant.slice(0, 10));
  return fc.string({ unit: 'binary', minLength, maxLength });
}

function allowed(schema, example, ids): fc.Arbitrary<unknown> {
  const { minimum: min, maximum: max, minItems = 0, maxItems = 4 } = schema;
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => allowed(choice, example, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch ([schema.type].flat()[0]) {
    case 'object':
      return fc.record(
        mapValues(schema.properties ?? {}, (field, name) =>
          schema.required?.includes(name) || example?.[name] !== undefined
            ? valuesFor(field, example?.[name], ids)
            : fc.option(valuesFor(field, undefined, ids), { nil: undefined, freq: 2 }),
        ),
        { noNullPrototype: true },
      );
    case 'array':
      return fc.array(valuesFor(schema.items ?? {}, example?.[0], ids), {
        minLength: minItems,
        maxLength: Math.min(maxItems, minItems + 4),
      });
    case 'string':
      return allowedText(schema, ids);
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(schema.const ?? null);
  }
}

/** Most fields keep the value of a request that works, so that the odd one gets past validation's first refusal. */
export function valuesFor(schema, example, ids: string[]): fc.Arbitrary<unknown> {
  const keepsExample = example !== undefined && schema.type !== 'object';
  return fc.oneof(
    { arbitrary: fc.constant(example), weight: keepsExample ? 12 : 0 },
    { arbitrary: allowed(schema, example, ids), weight: keepsExample ? 3 : 10 },
    { arbitrary: odd, weight: schema.type === 'object' ? 1 : 2 },
  );
}
