import {androidFiles} from './icons/android';
import {iosFiles} from './icons/ios';
import {webFiles} from './icons/web';
import {fromRoot, writeOutput} from './output';

const folders = {
  'android/app/src/main/res': androidFiles(),
  'ios/Tagwren/Images.xcassets': iosFiles(),
  'web/public': webFiles(),
};

for (const [folder, files] of Object.entries(folders)) {
  for (const [name, content] of Object.entries(files)) {
    writeOutput(fromRoot(folder, name), content);
  }
}
