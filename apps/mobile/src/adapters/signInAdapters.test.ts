import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { expoAppleSignIn } from './expoAppleSignIn';
import { createNativeGoogleSignIn } from './nativeGoogleSignIn';

jest.mock('expo-apple-authentication', () => ({
  signInAsync: jest.fn(),
  AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

describe('Apple', () => {
  const credential = {
    identityToken: 'token',
    authorizationCode: 'code',
    fullName: { givenName: 'Aisha', familyName: null },
  };

  test('gives Apple the hash of the nonce', async () => {
    jest.mocked(signInAsync).mockResolvedValue(credential);

    await expoAppleSignIn.requestCredential();

    expect(signInAsync).toHaveBeenCalledWith(
      expect.objectContaining({ nonce: 'SHA-256(raw-nonce)' }),
    );
  });

  test('returns the token, the code, the raw nonce and the name', async () => {
    jest.mocked(signInAsync).mockResolvedValue(credential);

    expect(await expoAppleSignIn.requestCredential()).toEqual({
      identityToken: 'token',
      authorizationCode: 'code',
      rawNonce: 'raw-nonce',
      displayName: 'Aisha',
    });
  });

  test('returns null when the user cancels', async () => {
    jest
      .mocked(signInAsync)
      .mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await expoAppleSignIn.requestCredential()).toBeNull();
  });
});

test.each([
  [{ type: 'success', data: { idToken: 'token' } }, { identityToken: 'token' }],
  [{ type: 'cancelled', data: null }, null],
])('maps the Google response %o', async (response, expected) => {
  jest.mocked(GoogleSignin.signIn).mockResolvedValue(response);
  const googleSignIn = createNativeGoogleSignIn({ webClientId: 'web', iosClientId: 'ios' });

  expect(await googleSignIn.requestCredential()).toEqual(expected);
});
