import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Jest sees whole packages, so a screen's test would pass with an export that
// metro.config.cjs has emptied, and the screen would then crash on a phone.
const EMPTIED_IMPORTS = {
  'react-native-gesture-handler': /\b(Swipeable|DrawerLayout|Pressable)\b/,
  'react-native-keyboard-controller': /KeyboardToolbar/,
  'react-native-reanimated': /\w(In|Out)([A-Z]|\b)|Transition\b/,
};
const EMPTIED_USES = {
  '@expo/ui': /'@expo\/ui/,
  'Stack.Toolbar': /[<.]Toolbar\b/,
  "a tab icon's md": /\smd=/,
  "zod's locales and converters":
    /\bz\.(locales|compile|(de)?serialize|fromJSONSchema)\b/,
};

const sources = ['app', 'components', 'domain', 'hooks', 'lib', 'stores']
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) =>
      path.join(folder, file)
    )
  )
  .filter((file) => file.endsWith('.js'))
  .map((file) => ({ file, text: readFileSync(file, 'utf8') }));

const filesWhere = (matches) =>
  sources.filter(({ text }) => matches(text)).map(({ file }) => file);

test.each(Object.entries(EMPTIED_IMPORTS))(
  'the app imports no emptied export of %s',
  (library, names) => {
    const statement = new RegExp(`{[^{}]*} from '${library}'`);
    expect(
      filesWhere((text) => names.test(text.match(statement)?.[0] ?? ''))
    ).toEqual([]);
  }
);

test.each(Object.entries(EMPTIED_USES))(
  'the app does not use %s, which the bundle lacks',
  (_name, use) => {
    expect(filesWhere((text) => use.test(text))).toEqual([]);
  }
);
