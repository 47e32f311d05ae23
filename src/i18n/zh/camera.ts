import type { Translations } from '@/i18n/translations';

export const camera: Translations['camera'] = {
  faceLost: { title: '请将面部移入框内', hint: '已暂停。请放下双手或调亮光线。' },
  error: { title: '无法启动相机', message: '请关闭其他正在使用相机的应用，然后重试。' },
  permission: {
    Session: {
      title: '手机就是你的镜子',
      message: 'Jadeline 会使用前置摄像头，把每个动作的路线画在你的脸上。',
    },
    FindAcupoint: {
      title: '手机就是你的镜子',
      message: 'Jadeline 会使用前置摄像头，把这个穴位的位置标在你的脸上。',
    },
    denied: {
      title: '相机权限未开启',
      message: '请在“设置”中允许 Jadeline 使用相机，再返回。',
    },
    onDevice: { title: '仅在本机处理', body: '画面不会离开你的手机。' },
    noRecording: { title: '不录制任何内容', body: '不拍照、不录像、不录音。' },
    allow: '允许使用相机',
    requestFailed: '操作未成功。请手动打开“设置”，允许 Jadeline 使用相机。',
  },
  unsupported: {
    Session: {
      title: '跟练需要支持面部追踪的设备',
      message: '你仍可以对着镜子练习。轻点任一步骤，即可查看动作演示。',
    },
    FindAcupoint: {
      title: '在脸上定位穴位需要支持面部追踪的设备',
      message: '你仍可以参照示意图和位置说明，对着镜子找到这个穴位。',
    },
  },
};
