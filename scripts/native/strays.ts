const APP_FILE = /^(index\.js|App\.tsx|app\.json|src\/.+)$/;
const BROWSER_TWIN = /\.web\.\w+$/;
const BROWSER_PACKAGE =
  /node_modules\/(react-dom|react-native-web|@sqlite\.org)\//;
const MADE_BY_METRO = /^(__prelude__$|require-)/;

function belongsOnPhone(path: string) {
  if (path.includes('node_modules/')) {
    return !BROWSER_PACKAGE.test(path);
  }
  return APP_FILE.test(path)
    ? !BROWSER_TWIN.test(path)
    : MADE_BY_METRO.test(path);
}

/** Of a bundle's files, by path from the root, those that no phone should get. */
export const strayFiles = (paths: string[]) =>
  paths.filter(path => !belongsOnPhone(path));
