function originWith(env, hostUri) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { hostUri } }));
  Object.assign(process.env, env);
  return require('@/lib/api/origin').SERVER_ORIGIN;
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_PORT;
  delete process.env.EXPO_PUBLIC_API_URL;
});

test.each([
  [{}, '192.0.2.7:8081', 'http://192.0.2.7:3000'],
  [{ EXPO_PUBLIC_API_PORT: '4000' }, '192.0.2.7:8081', 'http://192.0.2.7:4000'],
  [
    { EXPO_PUBLIC_API_URL: 'https://upr.test/api/' },
    undefined,
    'https://upr.test',
  ],
])(
  'with %j and the bundle from %s, the server is %s',
  (env, hostUri, origin) => {
    expect(originWith(env, hostUri)).toBe(origin);
  }
);
