/** Loads a classic script from `dev/public`, which keeps it out of the phone's dev bundle. */
export function loadScript(src) {
  return new Promise((resolve, reject) => {
    const rejectLoading = () => reject(new Error(`cannot load script ${src}`));
    document.head.append(
      Object.assign(document.createElement('script'), { src, onload: resolve, onerror: rejectLoading }),
    );
  });
}
