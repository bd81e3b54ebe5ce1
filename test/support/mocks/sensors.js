// Default mocks for the motion sensors and the camera. mockArDevice.js drives them.

jest.mock("expo-sensors", () => {
  function createSensor() {
    const listeners = new Set();
    return {
      listeners,
      isAvailableAsync: jest.fn(async () => true),
      setUpdateInterval: jest.fn(),
      addListener(listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    };
  }
  return {
    Accelerometer: createSensor(),
    DeviceMotion: createSensor(),
    Magnetometer: createSensor(),
  };
});

jest.mock("expo-camera", () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
  },
  CameraView: "CameraView",
}));
