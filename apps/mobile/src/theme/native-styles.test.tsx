// Other tests leave NativeWind off, as it is under Jest, and the browser has real CSS. This one
// runs the styles that a phone gets.
import { palettes } from '@sft/tokens';
import { screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform, processColor, StyleSheet } from 'react-native';
import { StyleSheet as NativeWindSheet } from 'react-native-css-interop';
import 'react-native-css-interop/dist/runtime/components';
import { launchAs, press, standin } from '../../testing/app';
import { openTicket } from '../../testing/trading';

const project = join(__dirname, '../..');
const compiled = JSON.parse(
  execFileSync(process.execPath, ['testing/compile-styles.js'], {
    cwd: project,
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
  }),
);
NativeWindSheet.registerCompiled(compiled);

const styleOf = (element) => StyleSheet.flatten(element.props.style);
const colourOf = (element) => processColor(styleOf(element).color);

function expectEveryTextStyled() {
  for (const text of screen.getAllByText(/./)) {
    expect(styleOf(text)).toMatchObject({
      fontFamily: expect.stringMatching(/^(Anuphan|GeistMono)_/),
      fontSize: expect.any(Number),
    });
    expect(colourOf(text)).toEqual(expect.any(Number));
  }
}

test('no class in the source is one that only a browser understands', () => {
  const source = readdirSync(join(project, 'src'), { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => readFileSync(join(project, 'src', name), 'utf8'))
    .join('\n');
  // A lone word such as 'blur' is a class only where it stands as one.
  const classLists = [...source.matchAll(/(className=|clsx\(\s*)?(['"])([^'"\n]+)\2/g)]
    .map(([, asClass, , text]) => ({ asClass, names: text.split(' ') }))
    .filter(
      ({ asClass, names }) =>
        asClass || (names.length > 1 && names.every((name) => compiled.rules[name])),
    );
  const used = new Set(classLists.flatMap(({ names }) => names));

  expect(used).toContain('bg-page');
  expect(
    [...used].filter((name) => !compiled.rules[name] || compiled.rules[name].warnings),
  ).toEqual([]);
});

test('Home is drawn in the light palette, with its fonts', async () => {
  await launchAs(await standin.newInvestor());
  await screen.findByTestId('portfolio-total');
  expectEveryTextStyled();
  expect(colourOf(screen.getByText('Home'))).toBe(processColor(palettes.light.ink));
});

test('the ticket and its sheet are dark on a light phone', async () => {
  await openTicket(await standin.newInvestor(), 'PTT');
  expectEveryTextStyled();
  const page = styleOf(screen.getByTestId('ticket')).backgroundColor;
  expect(processColor(page)).toBe(processColor(palettes.dark.page));

  await press('Review buy');
  await press('Confirm buy');
  await screen.findByTestId('pin-pad');
  expectEveryTextStyled();
  expect(colourOf(screen.getByText('5'))).toBe(processColor(palettes.dark.ink));
});
