import type { Translations } from '@/i18n/translations';

export const session: Translations['session'] = {
  position: '%{phase} · %{stepNumber}/%{stepCount}',
  shortPhases: { warmup: '热身', care: '面部护理', acupressure: '穴位按压' },
  progress: '跟练进度',
  stepAnnouncement: '第 %{stepNumber} 步，共 %{stepCount} 步：%{title}。%{instruction}',
  getReady: '准备',
  switchSides: '换另一侧',
  rep: '第 %{repNumber}/%{repCount} 次',
  pressActions: { press: '按压', release: '松开' },
  controls: {
    pause: '暂停',
    resume: '继续',
    skip: '跳过这一步',
    previous: '上一步',
    end: '结束跟练',
    mute: '关闭语音',
    unmute: '开启语音',
  },
  positioning: { title: '立起手机，与眼睛齐平', hint: '面部入框后自动开始。' },
  paused: { title: '已暂停', hint: '轻点这里继续。' },
  toolSwitch: {
    tool: {
      title: '请拿起刮痧板',
      cue: '请拿起刮痧板，几乎放平，力度要轻。准备好后，轻点“继续”。',
      angle: '几乎放平，与皮肤约成 15°。',
      edge: '用长边，下颌和眉骨用凹口。',
      pressure: '力度要轻，务必先抹油。',
      handsInstead: '有玫瑰痤疮、出血性疾病、血栓史或在服抗凝药，请改为徒手。',
    },
    hands: {
      title: '放下刮痧板，改用指腹',
      cue: '请放下刮痧板，擦掉指腹上的油。准备好后，轻点“继续”。',
      hint: '请先擦掉指腹上的油。',
    },
  },
  endConfirmation: {
    title: '要结束这次跟练吗？',
    completedSteps: '已完成的 %{count} 步会存入护理记录。',
    noCompletedStep: '还没有完成任何一步，这次跟练不会留下记录。',
    confirm: '现在结束',
    cancel: '继续跟练',
  },
  cues: {
    separator: '。',
    begin: '开始',
    otherSide: '换到右侧',
    press: '按压',
    release: '松开',
    cameraFailed: '相机已停止，跟练暂停。',
    finished: '护理完成，慢慢深呼吸。',
  },
};
