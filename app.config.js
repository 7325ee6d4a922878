module.exports = () => ({
  name: 'Village Civic',
  slug: 'village-civic',
  scheme: 'villagecivic',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  extra: { apiUrl: process.env.API_URL },
});
