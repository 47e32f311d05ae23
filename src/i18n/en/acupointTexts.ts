export const acupointTexts = {
  'EX-HN3': {
    name: 'Yintang',
    summary: 'Between the brows',
    location:
      'On the center line of your forehead, halfway between the inner ends of your eyebrows.',
    detail:
      'Rest the pad of one middle finger on the point. Press lightly to moderately for 4 seconds, then release for 2.',
    caution:
      'Don’t pinch or scrape here, because the skin marks easily. After an injection in this area, wait at least 2 weeks and ask your injector.',
  },
  'EX-HN5': {
    name: 'Taiyang',
    summary: 'In the hollow of the temple',
    location:
      'Start halfway between the outer end of your eyebrow and the outer corner of your eye. Move one finger width toward your ear, into the soft hollow of the temple.',
    detail:
      'Lay a middle finger pad flat on each temple. Press lightly for 4 seconds, staying still or making slow, tiny circles, then release for 2.',
    caution:
      'Never use a knuckle or the tip of a tool. If a temple is newly tender or throbbing, leave it alone and see a doctor promptly.',
  },
  LI20: {
    name: 'Yingxiang',
    summary: 'Beside the nostril',
    location:
      'In the smile line on each side of your nose, level with the widest part of the nostril.',
    detail:
      'Use both index finger pads. Press gently into the cheek for 4 seconds, then release for 2. Keep your nostrils open and breathe normally.',
    caution:
      'Never press a pimple or boil here. An artery runs close by, so stay gentle. Skip it after nose surgery or filler.',
  },
  BL2: {
    name: 'Cuanzhu',
    summary: 'Inner end of the brow',
    location:
      'At the inner end of each eyebrow, straight above the inner corner of the eye. Feel for a small notch in the bone.',
    detail:
      'Close your eyes and set your index finger pads on the brow bone. Press gently for 4 seconds, then release for 2.',
    caution:
      'Wipe oil off your fingers so they can’t slip toward your eyes, and stay on the bone. A nerve and an artery surface here, so ease off if it feels tender. Skip it if you have an eye infection or glaucoma, or had eye surgery recently.',
  },
  ST2: {
    name: 'Sibai',
    summary: 'Upper cheek, below the pupil',
    location:
      'Look straight ahead and find the bony rim below your pupil. The point is in a small dip on the cheek, half a finger width under that rim.',
    detail:
      'Settle your index finger pads into the dips. Press lightly against the bone for 4 seconds, then release for 2.',
    caution:
      'Stay below the rim of the eye socket. A nerve and an artery surface here, so let go if your lip or teeth tingle. Skip it if you have an eye infection or glaucoma, or had eye surgery recently.',
  },
  ST6: {
    name: 'Jiache',
    summary: 'On the chewing muscle',
    location:
      'From the corner of your jaw below the ear, move one finger width forward and up. The muscle there bulges when you clench and softens when you let go.',
    detail:
      'Let your teeth part. Press the muscle with your middle finger pads for 4 seconds, building to a comfortable pressure, then release for 2.',
    caution:
      'Don’t clench while you press. Skip it if your jaw locks, or if you have a dental infection or a swollen salivary gland.',
  },
  GB14: {
    name: 'Yangbai',
    summary: 'Forehead, above the pupil',
    location:
      'Look straight ahead. The point is on your forehead above each pupil, one third of the way from the eyebrow to the hairline: about one thumb width.',
    detail:
      'Lay your middle finger pads flat on both points and relax your brows. Press lightly for 4 seconds, then release for 2.',
    caution:
      'There is little padding over the bone, and a nerve and an artery pass underneath. Ease off if your forehead or scalp tingles.',
  },
  'EX-HN4': {
    name: 'Yuyao',
    summary: 'Middle of the brow',
    location:
      'Look straight ahead. The point is within the hair of each eyebrow, directly above the pupil.',
    detail:
      'Close your eyes and rest your middle finger pads on the front of the brow bone. Press gently for 4 seconds, then release for 2.',
    caution:
      'Never hook a finger under the brow bone. A nerve lies just beneath the skin, so ease off if it tingles. Skip it if you have an eye infection or glaucoma, or had eye surgery recently.',
  },
  TE23: {
    name: 'Sizhukong',
    summary: 'Outer end of the brow',
    location:
      'Follow each eyebrow to its outer tip, near the temple, and feel for a shallow dip in the bone.',
    detail:
      'Rest your middle finger pads in the dips. Press lightly against the bone for 4 seconds, then release for 2.',
    caution:
      'Stay on the bone, and don’t drag the skin of your eyelid. Skip it if you have an eye infection or glaucoma, or had eye surgery recently.',
  },
  BL1: {
    name: 'Jingming',
    summary: 'Inner corner of the eye',
    location:
      'With your eyes closed, find the tiny hollow just above the inner corner of each eye, against the side of your nose.',
    detail:
      'Keep your eyes closed. With clean, dry finger pads, press very lightly toward the bone of your nose for 4 seconds, then release for 2.',
    caution:
      'Take contact lenses out first. Never press the eyeball or use a tool; an artery also runs close by. Skip it if you have an eye infection or glaucoma, or had eye surgery recently.',
  },
  GB1: {
    name: 'Tongziliao',
    summary: 'Outer corner of the eye',
    location:
      'From the outer corner of your eye, move half a thumb width toward the temple, to a dip just past the bony rim.',
    detail:
      'Close your eyes and place your ring finger pads on the bone. Press lightly without sliding for 4 seconds, then release for 2.',
    caution:
      'The skin is thin, so don’t drag it or use the tip of a tool. Stay on the bone. Skip it if you have an eye infection or glaucoma, or had eye surgery recently.',
  },
  ST3: {
    name: 'Juliao',
    summary: 'Cheek, level with the nostril',
    location:
      'Look straight ahead and trace down from your pupil until you are level with the bottom of your nostril. The point is on the cheek, just outside the smile line.',
    detail:
      'Use your index or middle finger pads. Press both cheeks lightly to moderately for 4 seconds, then release for 2.',
    caution: 'Skip it if your sinuses or upper teeth hurt, or after recent cheek filler.',
  },
  SI18: {
    name: 'Quanliao',
    summary: 'Under the cheekbone',
    location:
      'Trace straight down from the outer corner of your eye, over the cheekbone, into the hollow just beneath it.',
    detail:
      'Tuck your middle finger pads under the cheekbones. Build the pressure slowly, angled slightly upward, for 4 seconds, then release for 2.',
    caution:
      'This spot is often tender, so never press suddenly. Skip it after recent cheek filler or if your upper teeth hurt.',
  },
  ST4: {
    name: 'Dicang',
    summary: 'Beside the mouth',
    location:
      'About half a finger width out from each corner of your mouth, where the smile line runs or would continue. It is roughly below the pupil.',
    detail:
      'Relax your lips. Press both sides gently with your index finger pads for 4 seconds, then release for 2.',
    caution:
      'An artery runs close by, so move off any pulse you feel. Skip it if you have a cold sore, cracked mouth corners or recent lip filler.',
  },
  CV24: {
    name: 'Chengjiang',
    summary: 'Below the lower lip',
    location:
      'On the center line, in the deepest part of the crease between your lower lip and your chin.',
    detail:
      'Let your jaw hang loose. Press lightly to moderately with one index finger pad for 4 seconds, then release for 2.',
    caution:
      'Your lower gums are right behind this point. Skip it after dental work or chin filler, or if you have an implant there.',
  },
  ST7: {
    name: 'Xiaguan',
    summary: 'In front of the jaw joint',
    location:
      'Follow the underside of your cheekbone back to a hollow about two finger widths in front of your ear. The hollow fills when you open your mouth.',
    detail:
      'Close your mouth and keep your jaw loose. Press lightly to moderately with your middle finger pads for 4 seconds, then release for 2.',
    caution:
      'Skip it if you have sharp or sudden pain in the jaw joint, or nerve pain in your face.',
  },
  GV26: {
    name: 'Shuigou',
    summary: 'Between nose and upper lip',
    location:
      'Halfway down the groove between your nose and upper lip. Many Chinese charts mark it a little higher, one third of the way down.',
    detail:
      'Lay the flat pad of one index finger in the groove. Press lightly for 4 seconds, then release for 2.',
    caution:
      'Firm pressure hurts here, so never use a fingernail. Skip it if you have a cold sore. This is not first aid: if someone collapses, call emergency services.',
  },
  LI19: {
    name: 'Kouheliao',
    summary: 'Below the nostril',
    location:
      'Above your upper lip, straight below the outer edge of each nostril opening and halfway between nose and lip.',
    detail:
      'Relax your upper lip. Press both sides lightly with your index finger pads for 4 seconds, then release for 2.',
    caution:
      'Gums and tooth roots lie underneath, so stay light. Skip it if you have a cold sore, soreness from braces or recent lip filler.',
  },
  'EX-HN8': {
    name: 'Shangyingxiang',
    summary: 'Side of the nose',
    location:
      'Follow each smile line up to where it begins on the side of your nose, about half a thumb width above and inward from the widest part of the nostril.',
    detail:
      'Rest an index finger pad on each side. Press lightly for 4 seconds, then release for 2, breathing through your nose.',
    caution:
      'Don’t pinch your nose shut. Skip it if you have a nosebleed, or after nose surgery or filler.',
  },
  'M-HN18': {
    name: 'Jiachengjiang',
    summary: 'Either side of the chin',
    location:
      'Find the middle of the crease between your lower lip and chin, then move one thumb width to each side.',
    detail:
      'Keep your teeth apart. Press both points gently with your index finger pads for 4 seconds, then release for 2.',
    caution:
      'A nerve surfaces close by, so let go if your lip tingles. Skip it after dental work on your lower teeth.',
  },
  ST5: {
    name: 'Daying',
    summary: 'Along the lower jaw',
    location:
      'Slide forward from the corner of your jaw to a groove at the front edge of the chewing muscle. You may feel a faint pulse there.',
    detail:
      'Apply a little oil. Glide flat finger pads lightly along the jaw from chin to ear, passing over the point without stopping.',
    caution:
      'This point lies right on an artery. Never hold pressure on it, and keep off your neck.',
  },
  GV24: {
    name: 'Shenting',
    summary: 'Center of the hairline',
    location:
      'On the center line above your forehead, half a thumb width into the hair. If your hairline has receded, measure three and a half thumb widths up from between the brows.',
    detail:
      'Glide your finger pads up the middle of your forehead with light to moderate pressure, finishing just inside the hairline.',
    caution: 'Use finger pads, never nails. Skip it if your scalp is sore or inflamed.',
  },
  ST8: {
    name: 'Touwei',
    summary: 'Corner of the forehead',
    location:
      'Find the upper corner of your forehead, where the hairline turns down toward the temple. The point is half a thumb width into the hair.',
    detail:
      'With flat finger pads, glide lightly up and out across your forehead, finishing at the corners of the hairline.',
    caution: 'An artery runs close by, so keep your fingers flat. Take care not to pull your hair.',
  },
  GB3: {
    name: 'Shangguan',
    summary: 'Above the cheekbone arch',
    location:
      'Find the ridge of bone that runs from your cheek to your ear. The point is on its upper edge, halfway along, at the bottom of the temple.',
    detail:
      'Apply a little oil. Glide flat finger pads lightly outward along the cheekbone, and let the stroke fade out here.',
    caution:
      'The temple is delicate, so keep your touch light and flat. Move off any pulse you feel.',
  },
  TE21: {
    name: 'Ermen',
    summary: 'In front of the ear, upper',
    location:
      'Find the small flap in front of your ear canal and the notch just above it. Open your mouth a little: the point is the dip in front of that notch, the highest of three.',
    detail:
      'With your mouth slightly open, glide a finger pad lightly across the upper cheek and finish at this dip.',
    caution:
      'An artery runs close by, so don’t hold pressure here. Skip it if you have an ear infection.',
  },
  SI19: {
    name: 'Tinggong',
    summary: 'In front of the ear, middle',
    location:
      'Find the middle of the small flap in front of your ear canal. Open your mouth a little: the point is the dip between that flap and the jaw joint, the middle one of three.',
    detail:
      'With your mouth slightly open, glide a finger pad lightly from the middle of the cheek, finishing just before the ear.',
    caution:
      'Stay light, as an artery runs close by, and put nothing in the ear canal. Skip it if you have an ear infection or a new piercing.',
  },
  GB2: {
    name: 'Tinghui',
    summary: 'In front of the ear, lower',
    location:
      'Find the small flap in front of your ear canal and the notch just below it. The point is the dip in front of that notch, the lowest of three. It deepens as you open your mouth.',
    detail:
      'Keep your jaw loose. Glide a finger pad lightly up from the jaw and finish in front of the earlobe.',
    caution:
      'Stay light, as an artery runs close by. Skip it if you have an ear infection, or if your jaw hurts or locks.',
  },
  TE22: {
    name: 'Erheliao',
    summary: 'Back edge of the sideburn',
    location:
      'Find where the top of your ear joins your head. The point is just in front, at the back edge of the sideburn and right behind the pulse of the temple.',
    detail:
      'This point sits beside an artery, so it is shown for reference only and no routine presses it.',
    caution: 'A light touch is enough to find it. Never hold pressure here.',
  },
  TE17: {
    name: 'Yifeng',
    summary: 'Behind the earlobe',
    location:
      'Fold your earlobe forward. The point is in the hollow behind it, between the jaw and the rounded bone behind the ear. It can’t be seen from the front, so the marker only shows its height.',
    detail:
      'The nerve that moves your face runs beneath this point, so it is shown for reference only.',
    caution:
      'Keep any touch very light and brief, and never continue down the neck. Stop if you feel dizzy, and stay away from swollen glands.',
  },
  ST1: {
    name: 'Chengqi',
    summary: 'Just below the eye',
    location:
      'Look straight ahead. The point is directly below the pupil, between the eyeball and the bony rim under it. Find it by sight, not by touch.',
    detail:
      'This point is too close to the eyeball for self-massage, so it is shown for reference only.',
    caution: 'Never press toward the eye or use a tool here. The skin bruises easily.',
  },
  'EX-HN7': {
    name: 'Qiuhou',
    summary: 'Below the eye, outer side',
    location:
      'On the bony rim under each eye, one quarter of the way in from its outer end. Find it by sight, not by touch.',
    detail:
      'This point lies right next to the eyeball, so it is shown for reference only and no routine uses it.',
    caution: 'Don’t press here or use a tool. The area bruises and swells easily.',
  },
  GV25: {
    name: 'Suliao',
    summary: 'Tip of the nose',
    location:
      'On the center line, at the very tip of your nose, where it reaches farthest forward.',
    detail:
      'There is only soft cartilage under this point, with no bone to support pressure, so it is shown for reference only.',
    caution:
      'Do no more than touch it, and never use a tool. Leave it alone if you have a nosebleed, or after a nose injury, surgery or filler.',
  },
  GV27: {
    name: 'Duiduan',
    summary: 'Center of the upper lip',
    location:
      'At the top of the small bump in the middle of your upper lip, where the red of the lip meets the skin.',
    detail: 'The skin of the lip is thin and sensitive, so this point is shown for reference only.',
    caution: 'Never use a tool on your lips. Leave it alone if you have a cold sore or lip filler.',
  },
};
