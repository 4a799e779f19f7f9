import { redirectSystemPath } from '@/app/+native-intent';

describe.each([
  'file:///var/mobile/Documents/Inbox/100%25.pdf',
  'content://mail/attachment/1',
  'tapija://settings/delete',
  '%',
])('the link %s', (path) => {
  it('opens Home at a cold start', () => {
    expect(redirectSystemPath({ path, initial: true })).toBe('/');
  });

  it('leaves the current screen of a running app as it is', () => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  });
});
