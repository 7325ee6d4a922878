// Loaded with --import into a server that must not call anyone.
globalThis.fetch = (url) => {
  console.error(`The server tried to fetch ${url}`);
  process.exit(1);
};
