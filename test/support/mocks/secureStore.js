// An in-memory Keychain that is emptied after each test.

const mockValueByKey = new Map();

jest.mock("expo-secure-store", () => ({
  getItemAsync: jest.fn(async (key) => mockValueByKey.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => {
    mockValueByKey.set(key, value);
  }),
  deleteItemAsync: jest.fn(async (key) => {
    mockValueByKey.delete(key);
  }),
}));

afterEach(() => mockValueByKey.clear());
