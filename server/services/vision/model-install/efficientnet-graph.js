// Assembles EfficientNet-Lite2 as an ONNX graph. Channel counts and kernel sizes come from the weights.
const { onnx } = require('onnx-proto');

const { FLOAT } = onnx.TensorProto.DataType;
const { AttributeType } = onnx.AttributeProto;

const BATCH_NORM_EPSILON = 1e-3;
const BATCH_NORM_PARAMETERS = ['weight', 'bias', 'running_mean', 'running_var'];
const STAGES = [
  { blockCount: 1, stride: 1 },
  { blockCount: 3, stride: 2 },
  { blockCount: 3, stride: 2 },
  { blockCount: 4, stride: 2 },
  { blockCount: 4, stride: 1 },
  { blockCount: 5, stride: 2 },
  { blockCount: 1, stride: 1 },
];

/** Each `add…` function appends to `nodes` or `initializers` and returns the name of its output. */
function createGraphBuilder(weights) {
  const nodes = [];
  const initializers = [];

  function addInitializer(name, { dims, values } = weights.get(name)) {
    initializers.push({ name, dims, dataType: FLOAT, rawData: new Uint8Array(values.buffer) });
    return name;
  }

  function addNode(opType, input, attribute = [], outputName = `${opType}_${nodes.length}`) {
    nodes.push({ opType, input, attribute, output: [outputName] });
    return outputName;
  }

  function addNormalizedConv(input, convName, normName, { stride = 1, groupCount = 1 } = {}) {
    const convolved = addNode(
      'Conv',
      [input, addInitializer(`${convName}.weight`)],
      [
        { name: 'strides', type: AttributeType.INTS, ints: [stride, stride] },
        { name: 'group', type: AttributeType.INT, i: groupCount },
        { name: 'auto_pad', type: AttributeType.STRING, s: Buffer.from('SAME_UPPER') },
      ],
    );
    const parameters = BATCH_NORM_PARAMETERS.map((name) => addInitializer(`${normName}.${name}`));
    return addNode(
      'BatchNormalization',
      [convolved, ...parameters],
      [{ name: 'epsilon', type: AttributeType.FLOAT, f: BATCH_NORM_EPSILON }],
    );
  }

  const relu6Bounds = [
    addInitializer('relu6_min', { dims: [], values: Float32Array.of(0) }),
    addInitializer('relu6_max', { dims: [], values: Float32Array.of(6) }),
  ];
  const addRelu6 = (input) => addNode('Clip', [input, ...relu6Bounds]);

  function addInvertedBottleneck(input, prefix, stride) {
    let expanded = input;
    if (weights.has(`${prefix}._expand_conv.weight`)) {
      expanded = addRelu6(addNormalizedConv(input, `${prefix}._expand_conv`, `${prefix}._bn0`));
    }
    const depthwiseName = `${prefix}._depthwise_conv`;
    const [groupCount] = weights.get(`${depthwiseName}.weight`).dims;
    const filtered = addRelu6(
      addNormalizedConv(expanded, depthwiseName, `${prefix}._bn1`, { stride, groupCount }),
    );
    return addNormalizedConv(filtered, `${prefix}._project_conv`, `${prefix}._bn2`);
  }

  return {
    nodes,
    initializers,
    addInitializer,
    addNode,
    addNormalizedConv,
    addRelu6,
    addInvertedBottleneck,
  };
}

function addBackbone({ addNode, addNormalizedConv, addRelu6, addInvertedBottleneck }) {
  let features = addRelu6(addNormalizedConv('pixels', '_conv_stem', '_bn0', { stride: 2 }));
  let blockIndex = 0;
  for (const { blockCount, stride } of STAGES) {
    features = addInvertedBottleneck(features, `_blocks.${blockIndex}`, stride);
    for (let offset = 1; offset < blockCount; offset += 1) {
      const residual = addInvertedBottleneck(features, `_blocks.${blockIndex + offset}`, 1);
      features = addNode('Add', [features, residual]);
    }
    blockIndex += blockCount;
  }
  return addRelu6(addNormalizedConv(features, '_conv_head', '_bn1'));
}

function addOutputs({ addInitializer, addNode }, features) {
  const pooled = addNode('GlobalAveragePool', [features]);
  const embedding = addNode('Flatten', [pooled], [], 'embedding');
  const logits = addNode(
    'Gemm',
    [embedding, addInitializer('_fc.weight'), addInitializer('_fc.bias')],
    [{ name: 'transB', type: AttributeType.INT, i: 1 }],
  );
  addNode('Softmax', [logits], [], 'probabilities');
}

function toValueInfo(name, dims) {
  const shape = { dim: dims.map((dimValue) => ({ dimValue })) };
  return { name, type: { tensorType: { elemType: FLOAT, shape } } };
}

/** Returns the bytes of an ONNX model from `pixels` to `embedding` and class `probabilities`. */
function buildEfficientNetModel(weights, inputSize) {
  const builder = createGraphBuilder(weights);
  addOutputs(builder, addBackbone(builder));
  const [classCount, dimensionCount] = weights.get('_fc.weight').dims;
  return onnx.ModelProto.encode({
    irVersion: 7,
    opsetImport: [{ version: 13 }],
    graph: {
      name: 'efficientnet-lite2',
      node: builder.nodes,
      initializer: builder.initializers,
      input: [toValueInfo('pixels', [1, 3, inputSize, inputSize])],
      output: [
        toValueInfo('embedding', [1, dimensionCount]),
        toValueInfo('probabilities', [1, classCount]),
      ],
    },
  }).finish();
}

module.exports = { buildEfficientNetModel };
