import type { MemberRole, WallCutListEntry, WallMember } from './types';

/** Every full-height stud is cut alike, so the cut list gives them one name. */
const MEMBER_NAMES: Record<MemberRole, string> = {
  end_stud: 'Stud',
  common_stud: 'Stud',
  intersection_stud: 'Stud',
  king_stud: 'Stud',
  jack_stud: 'Jack stud',
  lower_cripple: 'Lower cripple',
  upper_cripple: 'Upper cripple',
  bottom_plate: 'Bottom plate',
  top_plate: 'Top plate',
  lintel: 'Lintel',
  sill: 'Sill',
  nogging: 'Nogging',
};

/** Lengths within a thousandth of a millimetre are the same cut. */
function createGroupKey({ lengthMm, shortPointMm, lintelDepthMm }: WallMember): string {
  return `${Math.round(lengthMm * 1000)} ${Math.round(shortPointMm * 1000)} ${lintelDepthMm}`;
}

/** Groups members of one section and one cut, longest first. */
export function createCutList(members: WallMember[]): WallCutListEntry[] {
  const entries = new Map<string, WallCutListEntry>();
  members.forEach((member, memberIndex) => {
    const key = createGroupKey(member);
    const name = MEMBER_NAMES[member.role];
    const entry = entries.get(key);
    if (!entry) {
      const { lengthMm, shortPointMm, blankLengthMm, lintelDepthMm } = member;
      const cut = { lengthMm, shortPointMm, blankLengthMm, lintelDepthMm };
      entries.set(key, { ...cut, name, quantity: 1, memberIndices: [memberIndex] });
      return;
    }
    entry.quantity += 1;
    entry.memberIndices.push(memberIndex);
    if (!entry.name.split(' / ').includes(name)) entry.name += ` / ${name}`;
  });
  return [...entries.values()].sort((first, second) => second.lengthMm - first.lengthMm);
}
