import { reportClaims } from './expoCli';
import { exportBundles, MAX_BYTECODE_BYTES } from './exportBundles';

const NOT_FOR_RELEASE = /^\/(dev|test)\/|\/node_modules\/leaflet\//;
const REQUIRED = ['/index.ts', '/src/App.tsx', '/src/components/map/GoogleMap.tsx'];

const inBytes = (count: number): string => `${count.toLocaleString('en')} bytes`;

for (const { platform, bytecodeBytes, sources } of exportBundles()) {
  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  reportClaims({
    [`${platform}: holds the app and the Google map`]: REQUIRED.every((it) => sources.includes(it)),
    [`${platform}: holds nothing from dev/, test/ or Leaflet`]: strays.length === 0,
  });
  for (const stray of strays) console.log(`       ${stray}`);

  if (bytecodeBytes === null) {
    console.log(`skip ${platform}: size not checked, as this machine has no Hermes compiler`);
  } else {
    reportClaims({
      [`${platform}: ${inBytes(bytecodeBytes)} of bytecode, at most ${inBytes(MAX_BYTECODE_BYTES)}`]:
        bytecodeBytes <= MAX_BYTECODE_BYTES,
    });
  }
}
