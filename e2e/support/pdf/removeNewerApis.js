/** Runs in the page: deletes the APIs that Safari 16.4 lacks, there and in each worker made from a Blob. */
export function removeNewerApis() {
  function deleteApis() {
    const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
    const namesByOwner = [
      [globalThis, 'Iterator Float16Array ImageDecoder requestIdleCallback scheduler'],
      [iteratorPrototype, 'drop every filter find flatMap forEach map reduce some take toArray'],
      [AbortSignal, 'any'],
      [ArrayBuffer.prototype, 'detached transfer transferToFixedLength'],
      [Blob.prototype, 'bytes'],
      [DataView.prototype, 'getFloat16 setFloat16'],
      [Map, 'groupBy'],
      [Map.prototype, 'getOrInsert getOrInsertComputed'],
      [Math, 'f16round sumPrecise'],
      [Object, 'groupBy'],
      [Promise, 'try withResolvers'],
      [ReadableStream.prototype, 'values'],
      [RegExp, 'escape'],
      [Response.prototype, 'bytes'],
      [
        Set.prototype,
        'difference intersection isDisjointFrom isSubsetOf isSupersetOf symmetricDifference union',
      ],
      [Uint8Array, 'fromBase64 fromHex'],
      [Uint8Array.prototype, 'setFromBase64 setFromHex toBase64 toHex'],
      [URL, 'canParse parse'],
      [WeakMap.prototype, 'getOrInsert getOrInsertComputed'],
    ];
    for (const [owner, names] of namesByOwner) names.split(' ').forEach((name) => delete owner[name]);
    delete ReadableStream.prototype[Symbol.asyncIterator];
  }

  deleteApis();
  globalThis.Blob = class extends Blob {
    constructor(parts, options) {
      super(options?.type === 'text/javascript' ? [`(${deleteApis})();`, ...parts] : parts, options);
    }
  };
}
