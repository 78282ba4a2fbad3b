/** The objects on which one engine may have built-ins that another lacks. */
exports.BUILTIN_OWNERS = {
  globalThis,
  Array,
  Map,
  Math,
  Number,
  Object,
  Promise,
  'Array.prototype': Array.prototype,
  'Map.prototype': Map.prototype,
  'Set.prototype': Set.prototype,
  'String.prototype': String.prototype,
  'TypedArray.prototype': Object.getPrototypeOf(Int8Array.prototype),
};
