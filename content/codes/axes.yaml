# An axis maps the characters that it adds to a code to the words that it adds to the title (see docs/codes.md).
# The key `unspecified` is 0 up to the fifth character and 9 after it.
next:
  eye: {1: ', right eye', 2: ', left eye', 3: ', bilateral', unspecified: ', unspecified eye'}
  oneEye: {1: ', right eye', 2: ', left eye', unspecified: ', unspecified eye'}
  rightLeft: {1: ', right eye', 2: ', left eye'}
  side: {1: right, 2: left, unspecified: unspecified}
  sides: {1: right, 2: left, 3: bilateral, unspecified: unspecified}
  bodySide: {1: ', right side', 2: ', left side', unspecified: ', unspecified side'}
  orbit: {1: right orbit, 2: left orbit, 3: bilateral orbits, unspecified: unspecified orbit}
  eyelid: {1: right eyelid, 2: left eyelid, 3: bilateral eyelids, unspecified: unspecified eyelid}
  gland:
    1: right lacrimal gland
    2: left lacrimal gland
    3: bilateral lacrimal glands
    9: unspecified lacrimal gland
  passage:
    1: right lacrimal passage
    2: left lacrimal passage
    3: bilateral lacrimal passages
    9: unspecified lacrimal passage
  knownLid: &knownLid
    1: right upper eyelid
    2: right lower eyelid
    3: right eye, unspecified eyelid
    4: left upper eyelid
    5: left lower eyelid
    6: left eye, unspecified eyelid
  lid: &lid
    !!merge <<: *knownLid
    unspecified: unspecified eye, unspecified eyelid
  lids:
    !!merge <<: *lid
    A: right eye, upper and lower eyelids
    B: left eye, upper and lower eyelids
  tumorLid:
    1: unspecified
    2: right
    21: right upper
    22: right lower
    9: left
    91: left upper
    92: left lower
  skinLid: {0: unspecified, 1: right, 11: right upper, 12: right lower, 2: left, 21: left upper, 22: left lower}
  leftBlindness:
    3: ', blindness left eye category 3'
    4: ', blindness left eye category 4'
    5: ', blindness left eye category 5'
  leftLowVision: {1: ', low vision left eye category 1', 2: ', low vision left eye category 2'}
  edema: {1: with macular edema, 9: without macular edema}
  proliferative:
    1: proliferative diabetic retinopathy with macular edema
    2: proliferative diabetic retinopathy with traction retinal detachment involving the macula
    3: proliferative diabetic retinopathy with traction retinal detachment not involving the macula
    4: proliferative diabetic retinopathy with combined traction retinal detachment and rhegmatogenous retinal detachment
    5: stable proliferative diabetic retinopathy
    9: proliferative diabetic retinopathy without macular edema
  device:
    0: prosthetic orbit of right eye
    1: prosthetic orbit of left eye
    8: other ocular prosthetic devices, implants and grafts
  carotid:
    1: right carotid artery
    2: left carotid artery
    3: bilateral carotid arteries
    9: unspecified carotid artery
  migraineStatus: {1: ', with status migrainosus', 9: ', without status migrainosus'}
  joint:
    0: unspecified site
    1: shoulder
    11: right shoulder
    12: left shoulder
    19: unspecified shoulder
    2: elbow
    21: right elbow
    22: left elbow
    29: unspecified elbow
    3: wrist
    31: right wrist
    32: left wrist
    39: unspecified wrist
    4: hand
    41: right hand
    42: left hand
    49: unspecified hand
    5: hip
    51: right hip
    52: left hip
    59: unspecified hip
    6: knee
    61: right knee
    62: left knee
    69: unspecified knee
    7: ankle and foot
    71: right ankle and foot
    72: left ankle and foot
    79: unspecified ankle and foot
    8: vertebrae
    A: other specified site
seventh:
  stage:
    0: ', stage unspecified'
    1: ', mild stage'
    2: ', moderate stage'
    3: ', severe stage'
    4: ', indeterminate stage'
  dryStage:
    0: ', stage unspecified'
    1: ', early dry stage'
    2: ', intermediate dry stage'
    3: ', advanced atrophic without subfoveal involvement'
    4: ', advanced atrophic with subfoveal involvement'
  wetStage:
    0: ', stage unspecified'
    1: ', with active choroidal neovascularization'
    2: ', with inactive choroidal neovascularization'
    3: ', with inactive scar'
  occlusion: {0: ', with macular edema', 1: ', with retinal neovascularization', 2: ', stable'}
  eye7: {1: ', right eye', 2: ', left eye', 3: ', bilateral', 9: ', unspecified eye'}
  encounter: {A: ', initial encounter', D: ', subsequent encounter', S: ', sequela'}
  fracture:
    A: ', initial encounter for closed fracture'
    B: ', initial encounter for open fracture'
    D: ', subsequent encounter for fracture with routine healing'
    G: ', subsequent encounter for fracture with delayed healing'
    K: ', subsequent encounter for fracture with nonunion'
    S: ', sequela'
