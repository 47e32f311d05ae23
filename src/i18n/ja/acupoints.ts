import type { Translations } from '@/i18n/translations';

export const acupoints: Translations['acupoints'] = {
  views: { explore: 'ツボ一覧', map: 'ツボマップ' },
  explore: {
    searchLabel: 'ツボを検索',
    searchPlaceholder: '名前・コード・部位',
    clearSearch: '検索をクリア',
    allAreas: 'すべて',
    resultCount: '%{count}件',
  },
  noResults: {
    title: 'ツボが見つかりません',
    query: {
      hint: '名前（げいこう）、コード（LI20）、部位（こめかみ）などで探せます。',
      reset: 'すべてのツボを表示',
    },
    area: {
      hint: 'この部位にはありませんが、ほかの部位に一致するツボがあります。',
      reset: 'すべての部位から探す',
    },
  },
  map: {
    diagramLabel: '%{name}を強調した顔の図',
    cardLabel: '%{order}. %{name}、%{code}',
    lockedCardLabel: '%{order}. %{name}、%{code}、ロック中',
    freeHint: 'ツボ一覧なら、すべて無料で読めます。',
    fullHint: 'ツボをタップしてカードを選べます。',
  },
  detail: {
    location: '場所',
    technique: '押し方',
    referenceOnly: '場所の紹介のみ',
    cautions: '注意点',
    durations: {
      press: '%{tempoSec}秒 × %{reps}回押す',
      strokeWaypoint: '%{tempoSec}秒 × %{reps}回なでる',
      referenceOnly: '押さないツボ',
    },
    routines: 'このツボを使うコース',
    onStroke: 'なでるときに通るツボ',
    find: '自分の顔で探す',
    findLockedHint: 'このツボのライブ表示は、ツボマップ完全版に含まれます。',
  },
  faceGuideHint: '明るい場所で、スマホを目の高さに。',
  favorites: {
    add: '%{name}をお気に入りに追加',
    remove: '%{name}をお気に入りから削除',
    swipeAction: '削除',
    removed: '%{name}を削除しました',
    undo: '元に戻す',
    limitedCount: '%{count}/%{limit}件',
    savedCount: '%{count}件',
    aboveLimit:
      '登録済みのお気に入りはそのまま残ります。新しく追加するには、%{count}件以下に減らしてください。',
    empty: 'ツボのハートをタップすると、\nここに保存されます。',
    explore: 'ツボを探す',
    limitTitle: 'お気に入りが無料の上限\n（%{limit}件）に達しました',
    limitBody:
      '%{count}件削除すると追加できます。サブスクリプションに登録しても上限は増えません。無制限のお気に入りは、販売を終了したPlus（買い切り）の特典です。',
    manage: 'お気に入りを整理',
  },
  meridians: {
    bladder: '膀胱経',
    conceptionVessel: '任脈',
    extra: '奇穴',
    gallbladder: '胆経',
    governorVessel: '督脈',
    largeIntestine: '大腸経',
    smallIntestine: '小腸経',
    stomach: '胃経',
    tripleEnergizer: '三焦経',
  },
};
