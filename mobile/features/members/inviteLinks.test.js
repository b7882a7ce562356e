import { inviteCodeSchema } from '@ingle/domain/codes';
import { createInviteLink, createInviteMessage, extractInviteCode } from './inviteLinks';

const CODE = '7K4M9QXD2HTW';

test.each([
    ['a link', createInviteLink(CODE)],
    ['a forwarded message', `Here you go: "${createInviteMessage(CODE, 'Home')}".`],
    ['a typed code', ' 7k4m-9qxd 2htw '],
])('reads the code from %s', (_, text) => {
    expect(inviteCodeSchema.parse(extractInviteCode(text))).toBe(CODE);
});
