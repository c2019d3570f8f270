/** Puts off `compute` until its result is first needed, so that importing the directory is cheap. */
export function once(compute) {
  let result;
  return () => (result ??= compute());
}
