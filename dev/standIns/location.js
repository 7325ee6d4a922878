const PERMISSIONS = { granted: 'granted', denied: 'denied', prompt: 'undetermined' };

export const location = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return PERMISSIONS[state];
  },

  locate: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ status: 'found', lat: coords.latitude, lng: coords.longitude }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: 10_000 },
      );
    }),
};
