import { execFileSync } from 'node:child_process';
import path from 'node:path';

type LinkedPackage = { packageName: string };

function resolveLocalPackages(platform: 'apple' | 'android'): LinkedPackage[] {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: path.join(__dirname, '..'), encoding: 'utf8' },
  );
  const linkedPackages: LinkedPackage[] = JSON.parse(output).modules;
  return linkedPackages.filter(({ packageName }) => packageName.startsWith('yolkpeak-'));
}

it('links the AlarmKit and billing modules on iOS', () => {
  expect(resolveLocalPackages('apple')).toMatchObject([
    { pods: [{ podName: 'YolkpeakAlarmKit' }], modules: [{ class: 'YolkpeakAlarmKitModule' }] },
    { pods: [{ podName: 'YolkpeakBilling' }], modules: [{ class: 'YolkpeakBillingModule' }] },
  ]);
});

it('links only the billing module on Android', () => {
  expect(resolveLocalPackages('android')).toMatchObject([
    { projects: [{ modules: [{ classifier: 'app.yolkpeak.billing.YolkpeakBillingModule' }] }] },
  ]);
});
