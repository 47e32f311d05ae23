import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as favoriteButtonModule from '@/components/acupoints/FavoriteButton';
import * as faceThumbnailModule from '@/components/face/FaceThumbnail';
import type { AcupointId } from '@/content/acupointIds';
import { getAcupoint } from '@/content/acupoints';
import { MAP_CROP } from '@/domain/acupointMarkers';
import { getDiagramFrame } from '@/face/diagram';
import { en } from '@/i18n/en';
import { readSessionLogs } from '@/storage/sessionLogs';
import { renderApp } from '@test/renderApp';
import { enterQuery, getRowCodes, openAcupoint, openMap } from '@test/support/acupointDriver';
import { advanceTime, openTab, pressButton } from '@test/support/interactions';

describe('Explore', () => {
  it('lists Japanese names in kana sections', async () => {
    await renderApp({ deviceLanguage: 'ja-JP' });
    await openTab('ツボ');

    expect(screen.getByRole('heading', { name: 'あ' })).toBeOnTheScreen();
    expect(screen.getByText('いんどう')).toBeOnTheScreen();
    expect(getRowCodes().slice(0, 3)).toEqual(['EX-HN3', 'TE17', 'LI19']);
  });

  it('keeps the query when leaving an area that has no matches', async () => {
    await renderApp();
    await openTab('Acupoints');
    await pressButton('Jaw');
    await enterQuery('人中穴');
    expect(screen.getByText('No acupoints found')).toBeOnTheScreen();

    await pressButton('Search all areas');

    expect(getRowCodes()).toEqual(['GV26']);
  });

  it('clears a query that has no matches', async () => {
    await renderApp();
    await openTab('Acupoints');
    await enterQuery('knee');
    await pressButton('Show all acupoints');
    await pressButton('Forehead');

    expect(getRowCodes()).toEqual(['GV24', 'ST8', 'GB14']);
  });
});

describe('Explore render counts', () => {
  // Each render of a row renders its thumbnail, which has no state of its own.
  const thumbnailSpy = jest.spyOn(faceThumbnailModule, 'FaceThumbnail');
  const favoriteButtonSpy = jest.spyOn(favoriteButtonModule, 'FavoriteButton');

  async function recordRenders(interact: () => Promise<void>) {
    thumbnailSpy.mockClear();
    favoriteButtonSpy.mockClear();
    await interact();
    return {
      rows: thumbnailSpy.mock.calls.map(([{ path }]) => path.id),
      favoriteButtons: favoriteButtonSpy.mock.calls.map(([{ acupoint }]) => acupoint.id),
    };
  }

  beforeEach(async () => {
    await renderApp();
    await openTab('Acupoints');
  });

  it('renders only the rows that a keystroke adds', async () => {
    expect(await recordRenders(() => enterQuery('chengq'))).toEqual({
      rows: [],
      favoriteButtons: [],
    });
    expect(await recordRenders(() => enterQuery('cheng'))).toEqual({
      rows: ['CV24', 'M-HN18'],
      favoriteButtons: ['CV24', 'M-HN18'],
    });
  });

  it('renders only the button of a toggled favorite', async () => {
    for (const label of ['Add Cuanzhu to favorites', 'Remove Cuanzhu from favorites']) {
      expect(await recordRenders(() => pressButton(label))).toEqual({
        rows: [],
        favoriteButtons: ['BL2'],
      });
    }
  });
});

describe('Map', () => {
  const diagramSize = { width: 350, height: 440 };

  async function renderMap() {
    await renderApp();
    await openMap();
    fireEvent(screen.getByTestId('map-diagram'), 'layout', {
      nativeEvent: { layout: diagramSize },
    });
  }

  function scrollToCard(cardIndex: number) {
    const carousel = screen.getByTestId('map-cards');
    const x = cardIndex * Number(carousel.props.snapToInterval);
    fireEvent.scroll(carousel, { nativeEvent: { contentOffset: { x } } });
  }

  function tapAcupoint(acupointId: AcupointId) {
    const { x, y, width, height } = getDiagramFrame(MAP_CROP, diagramSize);
    const { diagramX, diagramY } = getAcupoint(acupointId);
    const position = { x: x + diagramX * width, y: y + diagramY * height };
    act(() =>
      fireGestureHandler(getByGestureTestId('map-tap'), [{ state: State.ACTIVE, ...position }]),
    );
  }

  it('locks all but the first 3 cards for a free user', async () => {
    await renderMap();
    expect(screen.getAllByLabelText(/, locked$/)).toHaveLength(30);
  });

  it('opens the third card for a free user', async () => {
    await renderMap();

    await pressButton('3. Yingxiang, LI20');

    expect(screen.getByText(en.acupointTexts.LI20.location)).toBeOnTheScreen();
  });

  it('opens the last card with fullMap', async () => {
    await renderApp({ userType: 'lifetime' });
    await openMap();
    await pressButton('33. Duiduan, GV27');

    expect(screen.getByText(en.acupointTexts.GV27.location)).toBeOnTheScreen();
  });

  it('highlights the point of the centered card, also during overscroll', async () => {
    await renderMap();

    for (const [cardIndex, name] of [
      [1.8, /Yingxiang/],
      [34, /Duiduan/],
      [-1, /Yintang/],
    ] as const) {
      scrollToCard(cardIndex);
      expect(screen.getByRole('img', { name })).toBeOnTheScreen();
    }
  });

  it('keeps a tapped point selected while the cards scroll to it', async () => {
    await renderMap();
    tapAcupoint('CV24');
    scrollToCard(5);

    expect(screen.getByLabelText('15. Chengjiang, CV24, locked')).toBeSelected();
  });

  it('follows a drag that interrupts the scroll to a tapped point', async () => {
    await renderMap();
    tapAcupoint('CV24');
    expect(screen.getByRole('img', { name: /Chengjiang/ })).toBeOnTheScreen();

    fireEvent(screen.getByTestId('map-cards'), 'scrollBeginDrag');
    scrollToCard(1);

    expect(screen.getByLabelText('2. Taiyang, EX-HN5')).toBeSelected();
  });
});

describe('Acupoint Detail', () => {
  it('links to a routine that uses the point', async () => {
    await renderApp();
    await openAcupoint('LI20');
    await pressButton(/Cheek Refresh/);

    expect(screen.getByText(en.routines.scenarios.cheeks.description)).toBeOnTheScreen();
  });

  it('shows a reason instead of a technique for a reference-only point', async () => {
    await renderApp();
    await openAcupoint('ST1');

    expect(screen.getByText(/too close to the eyeball/)).toBeOnTheScreen();
    expect(screen.queryByText('Technique')).toBeNull();
    expect(screen.queryByText('Routines with this point')).toBeNull();
  });
});

describe('Find it on my face', () => {
  async function findAcupoint(acupointId: AcupointId) {
    await openAcupoint(acupointId);
    await pressButton('Find it on my face');
    await advanceTime(1000);
  }

  it('tracks a free point after the permission prompt, and writes no session log', async () => {
    const { faceTracker } = await renderApp();
    await findAcupoint('LI20');
    await pressButton('Allow camera');
    await advanceTime(1000);
    expect(faceTracker.isRunning()).toBe(true);

    await pressButton('Close');

    expect(screen.getByText('Technique')).toBeOnTheScreen();
    expect(faceTracker.isRunning()).toBe(false);
    expect(await readSessionLogs()).toEqual([]);
  });

  it('opens the Paywall for the fourth point without fullMap', async () => {
    await renderApp({ cameraPermission: 'granted' });
    await findAcupoint('BL2');

    expect(screen.getByText(en.subscription.productName)).toBeOnTheScreen();
  });

  it('prompts while the face is lost', async () => {
    const { faceTracker } = await renderApp({ userType: 'lifetime', cameraPermission: 'granted' });
    await findAcupoint('BL2');
    expect(screen.queryByText('Bring your face into the frame')).toBeNull();

    faceTracker.setFaceVisible(false);
    await advanceTime(3000);

    expect(screen.getByText('Bring your face into the frame')).toBeOnTheScreen();
  });
});
