const NOT_FOR_PHONES = /^\/?(dev|tests|bench|server)\//;

/** What is wrong with a production bundle, judged by its source map. */
export function bundleFaults({ sources, sourcesContent }) {
  const strays = sources.filter((source) => NOT_FOR_PHONES.test(source));
  // A preview that starts during the build empties the styles that NativeWind has compiled.
  const hasStyles = sources.some(
    (source, index) =>
      source.includes('css-interop/.cache') && sourcesContent[index].includes('bg-background'),
  );
  return [...strays.map((source) => `holds ${source}`), ...(hasStyles ? [] : ['has no styles'])];
}
