// The Android modules that datetimepicker requires on import. Its JavaScript runs unmocked.

import { NativeModules } from "react-native";

for (const moduleName of [
  "RNCDatePicker",
  "RNCTimePicker",
  "RNCMaterialDatePicker",
  "RNCMaterialTimePicker",
]) {
  NativeModules[moduleName] = { open: jest.fn(), dismiss: jest.fn() };
}
