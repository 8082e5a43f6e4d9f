/**
 * Puts two steps in front of a TensorFlow Lite model that takes RGB from 0 to 1: pick the colour
 * channels, and divide by 255. It then takes a camera's bytes as they are. In JavaScript without a
 * JIT, as on a phone, that conversion costs about a third of the model's own time. The steps
 * that lead only to outputs which are never read are left out.
 */
import { range } from 'es-toolkit/math';
import { Builder, ByteBuffer, type Offset } from 'flatbuffers';
import { CHANNELS_SHAPE, MODEL_SIDE, PIXELS_SHAPE } from './readPose';

// Field numbers and codes of the format's schema.fbs.
const MODEL = { version: 0, operatorCodes: 1, subgraphs: 2, buffers: 4 };
const SUBGRAPH = { tensors: 0, inputs: 1, outputs: 2, operators: 3 };
const TENSOR = { shape: 0, type: 1, name: 3, quantization: 4 };
const QUANTIZATION = { scale: 2, zeroPoint: 3 };
const OPERATOR = { code: 0, inputs: 1, outputs: 2, optionsType: 3, options: 4 };
const OPERATOR_CODE = { oldBuiltin: 0, builtin: 3 };
const GATHER_OPTIONS = { axis: 0 };
const [INT32, UINT8] = [2, 3];
const [DEQUANTIZE, GATHER] = [6, 36];
const GATHER_OPTIONS_TYPE = 23;
const SCHEMA_VERSION = 3;

/** The landmarks and the presence. The mask, heat map and 3D landmarks after them are never read. */
const OUTPUTS_READ = 2;

const ADDERS = { byte: 'addFieldInt8', int: 'addFieldInt32', link: 'addFieldOffset' } as const;
type Field = [number: number, kind: keyof typeof ADDERS, value: number];

export function withPixelInput(model: Uint8Array): Uint8Array {
  const old = new ByteBuffer(model);
  const builder = new Builder(model.length + 2 ** 14);
  // The old file goes in whole and aligned, and the new tables point into it.
  builder.prep(16, model.length);
  const oldStart = builder.createByteVector(model) - 4;
  const kept = (position: number): Offset => oldStart - position;

  function itemsOf(table: number, field: number): number[] {
    const at = table + old.__offset(table, 4 + 2 * field);
    return range(old.__vector_len(at)).map((index) => old.__vector(at) + 4 * index);
  }
  const tablesOf = (table: number, field: number): number[] =>
    itemsOf(table, field).map((at) => old.__indirect(at));
  const intsOf = (table: number, field: number): number[] =>
    itemsOf(table, field).map((at) => old.readInt32(at));

  function table(...fields: Field[]): Offset {
    builder.startObject(Math.max(...fields.map(([number]) => number)) + 1);
    for (const [number, kind, value] of fields) builder[ADDERS[kind]](number, value, 0);
    return builder.endObject();
  }
  function vector<Item>(items: Item[], add: (item: Item) => void, size: number = 4): Offset {
    builder.startVector(size, items.length, size);
    for (const item of [...items].reverse()) add.call(builder, item);
    return builder.endVector();
  }
  const ints = (items: number[]): Offset => vector(items, builder.addInt32);
  const tables = (...items: Offset[]): Offset => vector(items, builder.addOffset);

  const perByte = table(
    [QUANTIZATION.scale, 'link', vector([1 / 255], builder.addFloat32)],
    [QUANTIZATION.zeroPoint, 'link', vector([BigInt(0)], builder.addInt64, 8)],
  );
  const BYTES: Field[] = [
    [TENSOR.type, 'byte', UINT8],
    [TENSOR.quantization, 'link', perByte],
  ];
  const tensor = (name: string, shape: number[], ...more: Field[]): Offset =>
    table(
      [TENSOR.name, 'link', builder.createString(name)],
      [TENSOR.shape, 'link', ints(shape)],
      ...more,
    );
  const code = (builtin: number): Offset =>
    table([OPERATOR_CODE.oldBuiltin, 'byte', builtin], [OPERATOR_CODE.builtin, 'int', builtin]);
  const operator = (index: number, inputs: number[], output: number, ...more: Field[]): Offset =>
    table(
      [OPERATOR.code, 'int', index],
      [OPERATOR.inputs, 'link', ints(inputs)],
      [OPERATOR.outputs, 'link', ints([output])],
      ...more,
    );

  const root = old.__indirect(0);
  const [graph] = tablesOf(root, MODEL.subgraphs);
  const codes = tablesOf(root, MODEL.operatorCodes).map(kept);
  const tensors = tablesOf(graph, SUBGRAPH.tensors).map(kept);
  const append = (list: Offset[], item: Offset): number => list.push(item) - 1;

  const outputs = intsOf(graph, SUBGRAPH.outputs).slice(0, OUTPUTS_READ);
  const needed = new Set(outputs);
  const neededOperators: Offset[] = [];
  for (const step of tablesOf(graph, SUBGRAPH.operators).reverse()) {
    if (!intsOf(step, OPERATOR.outputs).some((output) => needed.has(output))) continue;
    for (const input of intsOf(step, OPERATOR.inputs)) needed.add(input);
    neededOperators.unshift(kept(step));
  }

  const pixels = append(tensors, tensor('pixels', PIXELS_SHAPE, ...BYTES));
  const channels = append(
    tensors,
    tensor('channels', CHANNELS_SHAPE, [TENSOR.type, 'byte', INT32]),
  );
  const rgb = append(tensors, tensor('rgb', [1, MODEL_SIDE, MODEL_SIDE, 3], ...BYTES));
  const operators = [
    operator(
      append(codes, code(GATHER)),
      [pixels, channels],
      rgb,
      [OPERATOR.optionsType, 'byte', GATHER_OPTIONS_TYPE],
      [OPERATOR.options, 'link', table([GATHER_OPTIONS.axis, 'int', 3])],
    ),
    operator(append(codes, code(DEQUANTIZE)), [rgb], intsOf(graph, SUBGRAPH.inputs)[0]),
    ...neededOperators,
  ];
  const subgraph = table(
    [SUBGRAPH.tensors, 'link', tables(...tensors)],
    [SUBGRAPH.inputs, 'link', ints([pixels, channels])],
    [SUBGRAPH.outputs, 'link', ints(outputs)],
    [SUBGRAPH.operators, 'link', tables(...operators)],
  );
  builder.finish(
    table(
      [MODEL.version, 'int', SCHEMA_VERSION],
      [MODEL.operatorCodes, 'link', tables(...codes)],
      [MODEL.subgraphs, 'link', tables(subgraph)],
      [MODEL.buffers, 'link', tables(...tablesOf(root, MODEL.buffers).map(kept))],
    ),
    'TFL3',
  );
  // A copy, so that the bytes start where their buffer does.
  return builder.asUint8Array().slice();
}
