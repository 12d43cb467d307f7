jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
// Android's date picker asks for its native modules as soon as it is imported.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
// A query is kept for minutes after its screen has closed, by a timer that would keep Jest running as long.
require('@tanstack/react-query').timeoutManager.setTimeoutProvider({
  setTimeout: (callback: () => void, ms: number) => (setTimeout(callback, ms) as unknown as NodeJS.Timeout).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// react-native-screens looks for its native views when it is switched on.
jest.spyOn(require('react-native').UIManager, 'getViewManagerConfig').mockReturnValue({ Commands: {} });

// React and the libraries report misuse through console.error, so any such report fails its test.
const reports: string[] = [];
console.error = (...parts) => reports.push(new Error(require('node:util').format(...parts)).stack!);

afterEach(async () => {
  // Before the library's own clean-up, which first lets the app's timers redraw what is still mounted.
  await require('@testing-library/react-native/pure').cleanupAsync();
  expect(reports.splice(0)).toEqual([]);
});

// The chart's entry animation runs on after its screen has closed, and would outlive the test file.
afterAll(async () => {
  jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
  await new Promise((lastFrame) => setTimeout(lastFrame, 20));
});
