import fc from 'fast-check';
import { clientMessageSchema, parseJson, serverMessageSchema } from '../../index';

const report = { kind: 'report', cellId: '40000:80000', category: 'fight', deviceHash: 'ab'.repeat(32) };
const read = (message) => parseJson(JSON.stringify(message), clientMessageSchema);

test('unknown fields are dropped and hex may be upper case', () => {
  expect(read({ ...report, deviceHash: 'AB'.repeat(32), lat: 37.7 })).toEqual({ ok: true, value: report });
});

test.each([
  [{ ...report, cellId: '99999:0' }, 'cellId: not a cell of the grid'],
  [{ ...report, deviceHash: 'abc' }, 'deviceHash: expected 64 hex digits'],
  [{ ...report, category: 'party' }, 'category:'],
  [{ kind: 'subscribe', regionTileIds: Array(33).fill('1000:2000') }, 'regionTileIds:'],
  [{ kind: 'hello' }, 'kind:'],
])('%j is refused, naming the field', (message, problem) => {
  expect(read(message)).toMatchObject({ ok: false, problem: expect.stringContaining(problem) });
});

test('arbitrary text and JSON are refused without throwing', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.json()),
      fc.constantFrom(clientMessageSchema, serverMessageSchema),
      (text, schema) => {
        expect(parseJson(text, schema).ok).toBe(false);
      },
    ),
    { numRuns: 1000 },
  );
});
