import { listSystemStems } from './principalParts';

describe('listSystemStems', () => {
  it('forms the middle from each active stem', () => {
    expect(listSystemStems({ future: ['ἕξω', 'σχήσω'] }, 'fut.mid')).toMatchObject([
      { stem: 'ἑξ' },
      { stem: 'σχησ' },
    ]);
  });

  it('prefers a listed middle to the active stems', () => {
    expect(listSystemStems({ future: ['ἐρῶ', 'λέξομαι'] }, 'fut.mid')).toMatchObject([
      { stem: 'λεξ' },
    ]);
  });

  it('forms no active from a middle', () => {
    expect(listSystemStems({ future: ['λήψομαι'] }, 'fut.act')).toEqual([]);
  });

  it('forms no middle from a root aorist that has none', () => {
    expect(listSystemStems({ aorist: ['ἔβην[βα-]'] }, 'aor.mid')).toEqual([]);
  });
});
