export const steps = {
  oil: {
    title: 'Spread the oil',
    instructions: {
      brows: 'Above the brows, clear of the eyes.',
      forehead: 'A few drops, from the center out.',
      cheeks: 'A few drops, from nose to ears.',
      mouth: 'A few drops, from mouth to ears.',
      jaw: 'A few drops, from chin to ears.',
      full: 'Over the whole face, center outward.',
    },
  },
  hands: {
    jawline: { title: 'Jawline sweep', instruction: 'From the chin up to the ears.' },
    masseterCircles: { title: 'Jaw circles', instruction: 'Slow circles, teeth apart.' },
    masseter: { title: 'Jaw muscle glide', instruction: 'From the jaw corners straight up.' },
    lowerLip: { title: 'Below the lips', instruction: 'From the center to the corners.' },
    upperLip: { title: 'Above the lips', instruction: 'From under the nose to the corners.' },
    smileLine: { title: 'Smile line glide', instruction: 'From the mouth up to the nose.' },
    lowerCheek: { title: 'Lower cheek sweep', instruction: 'From mouth corners to the ears.' },
    cheekCircles: { title: 'Cheek circles', instruction: 'Soft circles under the cheekbones.' },
    cheekbone: { title: 'Cheekbone sweep', instruction: 'From the nose out to the ears.' },
    underEye: {
      title: 'Upper cheek glide',
      instruction: 'Ring fingers, lightly. Stay on the bone.',
    },
    brow: { title: 'Brow sweep', instruction: 'Out to the temples. Stay on the bone.' },
    templeCircles: {
      title: 'Temple circles',
      instruction: 'Light, slow circles with finger pads.',
    },
    foreheadUpwardCenter: {
      title: 'Center forehead',
      instruction: 'From between the brows, straight up.',
    },
    foreheadUpwardSide: { title: 'Forehead upward', instruction: 'From mid-brow, straight up.' },
    foreheadOutward: { title: 'Forehead sweep', instruction: 'From the center to the temples.' },
  },
  tool: {
    jawline: {
      leftTitle: 'Jawline sweep, left',
      rightTitle: 'Jawline sweep, right',
      instruction: 'Notch on the jaw, chin to ear.',
    },
    masseter: {
      leftTitle: 'Jaw muscle, left',
      rightTitle: 'Jaw muscle, right',
      instruction: 'Long edge, up from the jaw corner.',
    },
    lowerCheek: {
      leftTitle: 'Lower cheek, left',
      rightTitle: 'Lower cheek, right',
      instruction: 'Long edge, mouth corner to ear.',
    },
    cheekbone: {
      leftTitle: 'Cheekbone sweep, left',
      rightTitle: 'Cheekbone sweep, right',
      instruction: 'Long edge, from nose to ear.',
    },
    brow: {
      leftTitle: 'Brow sweep, left',
      rightTitle: 'Brow sweep, right',
      instruction: 'Notch along the brow. Stay on the bone.',
    },
    foreheadUpwardCenter: {
      title: 'Center forehead',
      instruction: 'Long edge, up from between the brows.',
    },
    foreheadUpwardSide: {
      leftTitle: 'Forehead upward, left',
      rightTitle: 'Forehead upward, right',
      instruction: 'Long edge, up from mid-brow.',
    },
    foreheadOutward: {
      leftTitle: 'Forehead sweep, left',
      rightTitle: 'Forehead sweep, right',
      instruction: 'Long edge, center to temple.',
    },
  },
  // spokenTitle respells the pinyin for an English voice.
  press: {
    'EX-HN3': {
      title: 'Press Yintang',
      spokenTitle: 'Press Yin-tahng',
      instruction: 'One fingertip, between the brows.',
    },
    'EX-HN5': {
      title: 'Press Taiyang',
      spokenTitle: 'Press Tie-yahng',
      instruction: 'Lightly, in the dip of each temple.',
    },
    LI20: {
      title: 'Press Yingxiang',
      spokenTitle: 'Press Ying-shee-ahng',
      instruction: 'Beside the nostrils. Keep them open.',
    },
    BL2: {
      title: 'Press Cuanzhu',
      spokenTitle: 'Press Tswan-joo',
      instruction: 'Inner brow tips. Stay on the bone.',
    },
    ST2: {
      title: 'Press Sibai',
      spokenTitle: 'Press Suh-bye',
      instruction: 'Upper cheeks, lightly. Stay on the bone.',
    },
    ST6: {
      title: 'Press Jiache',
      spokenTitle: 'Press Jah-chuh',
      instruction: 'On the jaw muscles, teeth apart.',
    },
    GB14: {
      title: 'Press Yangbai',
      spokenTitle: 'Press Yahng-bye',
      instruction: 'A thumb width above mid-brow.',
    },
    'EX-HN4': {
      title: 'Press Yuyao',
      spokenTitle: 'Press Yoo-yow',
      instruction: 'Middle of each brow. Stay on the bone.',
    },
    TE23: {
      title: 'Press Sizhukong',
      spokenTitle: 'Press Suh-joo-kong',
      instruction: 'Outer brow tips. Stay on the bone.',
    },
    ST3: {
      title: 'Press Juliao',
      spokenTitle: 'Press Joo-lee-ow',
      instruction: 'Below the pupils, level with the nostrils.',
    },
    SI18: {
      title: 'Press Quanliao',
      spokenTitle: 'Press Chwen-lee-ow',
      instruction: 'Under the cheekbones. Ease in slowly.',
    },
    ST4: {
      title: 'Press Dicang',
      spokenTitle: 'Press Dee-tsahng',
      instruction: 'Just outside the mouth corners.',
    },
    CV24: {
      title: 'Press Chengjiang',
      spokenTitle: 'Press Chung-jee-ahng',
      instruction: 'In the crease below the lower lip.',
    },
    ST7: {
      title: 'Press Xiaguan',
      spokenTitle: 'Press Shah-gwahn',
      instruction: 'In front of the ears, jaw loose.',
    },
    LI19: {
      title: 'Press Kouheliao',
      spokenTitle: 'Press Koh-huh-lee-ow',
      instruction: 'Lightly, just below each nostril.',
    },
  },
  wipeAndPress: {
    'EX-HN3': 'Wipe your fingertips. Press between the brows.',
    LI20: 'Wipe your fingertips. Press beside the nostrils.',
    BL2: 'Wipe your fingertips. Inner brows, on the bone.',
    ST6: 'Wipe your fingertips. Jaw muscles, teeth apart.',
    CV24: 'Wipe your fingertips. Press below the lower lip.',
  },
};
