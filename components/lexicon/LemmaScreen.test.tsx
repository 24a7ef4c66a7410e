import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createMemoryFileReader } from '@/dev/fakes/memoryFileStorage';
import { Grade } from '@/lib/scheduling/card';
import { readNewFormIds } from '@/test/queue';
import { advanceTime, launchApp, pressButton } from '@/test/screens';
import { createTestDevice, gradeForms } from '@/test/testDevice';
import { activateControl } from '@/test/voiceOver';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

function openEntry(lemmaId) {
  return launchApp(device, { initialUrl: `/lemma/${lemmaId}` });
}

/** Opens λόγος with one column replaced. The sample content has no dictionary senses and no audio. */
async function openEditedEntry(column, value) {
  await launchApp(device);
  await device.services.connection.runStatement(`UPDATE lemma_details SET ${column} = ?`, [value]);
  act(() => router.push('/lemma/grc-logos'));
  await advanceTime();
}

describe('an entry', () => {
  it('shows the dictionary form, gloss, pronunciation, word class and rank', async () => {
    await openEntry('grc-logos');

    expect(screen.getByRole('heading', { name: 'λόγος,' })).toBeOnTheScreen();
    expect(screen.getByText('-ου, ὁ')).toBeOnTheScreen();
    expect(screen.getByText('/ló.ɡos/')).toBeOnTheScreen();
    expect(screen.getByText(/^Noun, masculine · #\d+ most common$/)).toBeOnTheScreen();
  });

  it('shows the principal parts of a verb', async () => {
    await openEntry('grc-luo');

    expect(screen.getByText('λύω, λύσω, ἔλυσα, λέλυκα, λέλυμαι, ἐλύθην')).toBeOnTheScreen();
  });

  it('has the Ancient accent while Modern is active', async () => {
    await openEntry('grc-logos');

    expect(screen.getByRole('button', { name: 'Grid' })).toHaveStyle({
      backgroundColor: '#7b3577',
    });
  });

  it('counts the learned cards', async () => {
    await gradeForms(device, ['grc-logos:gen.sg', 'grc-logos:dat.sg'], Grade.Easy);

    await openEntry('grc-logos');

    expect(screen.getByText('2 of 10 learned')).toBeOnTheScreen();
  });

  it('leads from an unknown lemma id to the Lexicon', async () => {
    await openEntry('grc-unknown');

    await pressButton('Search the Lexicon');

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });
});

describe('definitions', () => {
  const texts = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'];
  const definitions = JSON.stringify(texts.map((text) => ({ level: 1, text, source: 'LSJ' })));

  it('shows the first senses with their source', async () => {
    await openEditedEntry('definitions', definitions);

    expect(screen.getByText('LSJ')).toBeOnTheScreen();
    expect(screen.getByText('fourth')).toBeOnTheScreen();
    expect(screen.queryByText('fifth')).toBeNull();
  });

  it('expands to every sense', async () => {
    await openEditedEntry('definitions', definitions);

    await pressButton('Show all 6 senses');

    expect(screen.getByText('sixth')).toBeOnTheScreen();
  });
});

describe('etymology', () => {
  it('links a source word to its entry', async () => {
    const app = await openEntry('el-grafo');

    fireEvent.press(within(screen.getByText(/^Inherited from/)).getByText('γράφω'));

    expect(app.getPathname()).toBe('/lemma/grc-grapho');
  });

  it('offers that link to VoiceOver', async () => {
    const app = await openEntry('el-grafo');

    await activateControl('link', 'γράφω');

    expect(app.getPathname()).toBe('/lemma/grc-grapho');
  });

  it.each([
    ['el-logos', /^In Ancient Greek/, '/lemma/grc-logos'],
    ['grc-logos', /^In Modern Greek/, '/lemma/el-logos'],
  ])('links %s to the same word in the other language', async (lemmaId, subtitle, expectedPath) => {
    const app = await openEntry(lemmaId);

    fireEvent.press(screen.getByText(subtitle));

    expect(app.getPathname()).toBe(expectedPath);
  });

  it('says when none is recorded', async () => {
    await openEditedEntry('etymology', null);

    expect(screen.getByText('No etymology is recorded for this word.')).toBeOnTheScreen();
  });
});

describe('suspension', () => {
  it('removes the word from the queue', async () => {
    await openEntry('grc-kai');

    await pressButton('Suspend cards');

    expect(await readNewFormIds(device, 'ancient', 20)).not.toContain('grc-kai:base');
  });

  it('can be undone', async () => {
    await openEntry('grc-kai');
    await pressButton('Suspend cards');

    await pressButton('Unsuspend cards');

    expect(await readNewFormIds(device, 'ancient', 20)).toContain('grc-kai:base');
  });

  it('reports a failed write', async () => {
    await openEntry('grc-kai');
    jest
      .spyOn(device.services.connection, 'runStatement')
      .mockRejectedValue(new Error('SQLITE_FULL'));

    await pressButton('Suspend cards');

    expect(screen.getByText("Couldn't save that. Your cards are unchanged.")).toBeOnTheScreen();
  });
});

describe('audio', () => {
  beforeEach(() => {
    device.services.bundledContent.openAudioPack = async () =>
      createMemoryFileReader(Uint8Array.of(1, 2, 3));
  });

  it('plays the clip', async () => {
    await openEditedEntry('audio_key', '0-3');

    await pressButton('Play pronunciation');

    expect(device.services.audioPlayer.playFile).toHaveBeenCalledTimes(1);
  });

  it('is muted after the clip fails', async () => {
    device.services.audioPlayer.playFile.mockRejectedValue(new Error('Cannot Open'));
    await openEditedEntry('audio_key', '0-3');

    await pressButton('Play pronunciation');

    expect(screen.getByLabelText("Couldn't play audio. Try again")).toBeOnTheScreen();
  });

  it('is muted for a word without a clip', async () => {
    await openEntry('grc-luo');

    expect(screen.getByLabelText('No audio')).toBeOnTheScreen();
  });
});
