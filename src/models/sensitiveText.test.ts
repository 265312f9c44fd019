import {containsSensitiveText} from './sensitiveText';

it.each(['door CODE', 'Password', 'alarm panel', '4821', 'gate #12345678*'])(
  'warns about %j',
  text => {
    expect(containsSensitiveText(text)).toBe(true);
  },
);

it.each(['ring bell twice', 'Dock 123', '123456789'])(
  'does not warn about %j',
  text => {
    expect(containsSensitiveText(text)).toBe(false);
  },
);
