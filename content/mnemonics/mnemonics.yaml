updated: 2027-01-09
items:
  - id: mnemonic-4-2-1-rule
    title: 4-2-1 rule
    summary: Severe nonproliferative diabetic retinopathy
    aliases: [421 rule]
    conditionIds: [nonproliferative-diabetic-retinopathy]
    letters:
      - {letter: '4', text: Quadrants with severe intraretinal hemorrhages}
      - {letter: '2', text: Quadrants or more with venous beading}
      - {letter: '1', text: Quadrant or more with prominent IRMA}
    body: Any one criterion, with no new vessels, makes the retinopathy severe.
  - id: mnemonic-abcde-of-the-cornea
    title: ABCDE of the cornea
    summary: Corneal layers from front to back
    aliases: [corneal layers]
    letters:
      - {letter: A, text: Anterior epithelium}
      - {letter: B, text: Bowman layer}
      - {letter: C, text: Collagen stroma}
      - {letter: D, text: Descemet membrane}
      - {letter: E, text: Endothelium}
    body: An injury confined to the epithelium heals without a scar.
  - id: mnemonic-be-fast
    title: BE FAST
    summary: Signs of stroke, including the visual ones
    aliases: [BEFAST]
    conditionIds: [central-retinal-artery-occlusion, homonymous-hemianopia, amaurosis-fugax]
    letters:
      - {letter: B, text: Balance lost}
      - {letter: E, text: 'Eyes: sudden vision loss or diplopia'}
      - {letter: F, text: Face drooping}
      - {letter: A, text: Arm weakness}
      - {letter: S, text: Speech difficulty}
      - {letter: T, text: Time to call emergency services}
    body: Record when the patient was last known to be well.
  - id: mnemonic-canal
    title: CANAL
    summary: Bacteria that can invade an intact corneal epithelium
    conditionIds: [bacterial-keratitis, gonococcal-conjunctivitis]
    letters:
      - {letter: C, text: Corynebacterium diphtheriae}
      - {letter: A, text: Aegyptius biogroup of Haemophilus}
      - {letter: N, text: Neisseria gonorrhoeae and meningitidis}
      - {letter: A, text: Also Shigella}
      - {letter: L, text: Listeria}
    body: Most other bacteria need an epithelial defect or contact lens wear.
  - id: mnemonic-chai-t
    title: CHAI-T
    summary: Drugs that cause cornea verticillata
    aliases: [vortex keratopathy drugs]
    letters:
      - {letter: C, text: Chloroquine and chlorpromazine}
      - {letter: H, text: Hydroxychloroquine}
      - {letter: A, text: Amiodarone}
      - {letter: I, text: Indomethacin}
      - {letter: T, text: Tamoxifen}
    body: Netarsudil drops do the same. With no drug to explain it, test for Fabry disease.
  - id: mnemonic-charge
    title: CHARGE
    summary: A syndrome to consider in a child with coloboma
    aliases: [CHD7]
    letters:
      - {letter: C, text: Coloboma}
      - {letter: H, text: Heart defects}
      - {letter: A, text: Atresia of the choanae}
      - {letter: R, text: Restricted growth and development}
      - {letter: G, text: Genital anomalies}
      - {letter: E, text: Ear anomalies and deafness}
    body: Most cases come from a new dominant variant in CHD7.
  - id: mnemonic-clues
    title: CLUES
    summary: Signs of dorsal midbrain syndrome
    aliases: [Parinaud signs]
    letters:
      - {letter: C, text: Convergence-retraction movements}
      - {letter: L, text: Light-near dissociation}
      - {letter: U, text: Upgaze palsy}
      - {letter: E, text: Eyelid retraction}
      - {letter: S, text: Skew deviation}
    body: Image for a pineal tumor, hydrocephalus, stroke or demyelination.
  - id: mnemonic-cows
    title: COWS
    summary: Fast phase of caloric nystagmus
    conditionIds: [nystagmus]
    letters:
      - {letter: CO, text: 'Cold water: opposite side'}
      - {letter: WS, text: 'Warm water: same side'}
    body: In coma with an intact brainstem there is no fast phase, and the eyes drift toward the cold ear.
  - id: mnemonic-csm
    title: CSM
    summary: Grading fixation in a preverbal child
    conditionIds: [amblyopia]
    letters:
      - {letter: C, text: 'Central: the light reflex is centered, one eye viewing'}
      - {letter: S, text: 'Steady: no nystagmus or wandering'}
      - {letter: M, text: 'Maintained: holds when the other eye is uncovered'}
    body: In a child with strabismus, fixation that is not maintained suggests amblyopia in that eye.
  - id: mnemonic-didmoad
    title: DIDMOAD
    summary: Features of Wolfram syndrome
    letters:
      - {letter: DI, text: Diabetes insipidus}
      - {letter: DM, text: Diabetes mellitus}
      - {letter: OA, text: Optic atrophy}
      - {letter: D, text: Deafness}
    body: Diabetes mellitus and optic atrophy come first, usually before age 16. The gene is [WFS1](canthus://item/gene-wfs1).
  - id: mnemonic-dust
    title: DUST
    summary: Features of infantile nystagmus
    letters:
      - {letter: D, text: Damped by convergence}
      - {letter: U, text: 'Uniplanar: stays horizontal in upgaze'}
      - {letter: S, text: Stops in sleep}
      - {letter: T, text: Turn of the head toward a null point}
    body: Oscillopsia, asymmetry or onset after 6 months suggests an acquired cause and needs imaging.
  - id: mnemonic-gots
    title: GOTS
    summary: Where the hypertropia of fourth nerve palsy is worse
    conditionIds: [fourth-nerve-palsy]
    letters:
      - {letter: GO, text: Gaze to the opposite side}
      - {letter: TS, text: Tilt to the same side}
    body: A right palsy gives a right hypertropia that is worse in left gaze and on right head tilt.
  - id: mnemonic-i-can-see-the-line
    title: I Can See The Line
    summary: Angle structures from back to front
    aliases: [gonioscopy landmarks]
    conditionIds: [chronic-angle-closure-and-narrow-angles]
    letters:
      - {letter: I, text: Iris root}
      - {letter: C, text: Ciliary body band}
      - {letter: S, text: Scleral spur}
      - {letter: T, text: Trabecular meshwork}
      - {letter: L, text: Line of Schwalbe}
    body: As the angle narrows, the posterior structures disappear first.
  - id: mnemonic-im-slo
    title: I'M SLO
    summary: Order of muscle involvement in thyroid eye disease
    aliases: [IMSLO, I'm slow]
    conditionIds: [thyroid-eye-disease]
    letters:
      - {letter: I, text: Inferior rectus}
      - {letter: M, text: Medial rectus}
      - {letter: S, text: Superior rectus}
      - {letter: L, text: Lateral rectus}
      - {letter: O, text: Obliques}
    body: The muscle bellies enlarge and the tendons are spared. An isolated large lateral rectus suggests another diagnosis.
  - id: mnemonic-isnt
    title: ISNT
    summary: Normal order of neuroretinal rim width
    aliases: [ISNT rule]
    conditionIds: [primary-open-angle-glaucoma]
    letters:
      - {letter: I, text: 'Inferior, the widest'}
      - {letter: S, text: Superior}
      - {letter: N, text: Nasal}
      - {letter: T, text: 'Temporal, the narrowest'}
    body: Many healthy discs break the rule. Thinning of the inferior or superior rim matters most.
  - id: mnemonic-lars
    title: LARS
    summary: Adjusting the axis of a rotated toric contact lens
    conditionIds: [astigmatism]
    letters:
      - {letter: LA, text: 'Left: add'}
      - {letter: RS, text: 'Right: subtract'}
    body: Judge the 6 o'clock mark from the examiner's side, and apply the change to the spectacle axis. One clock hour is 30 degrees.
  - id: mnemonic-lfts
    title: LFTS
    summary: What crosses the superior orbital fissure outside the tendinous ring
    aliases: [superior orbital fissure]
    letters:
      - {letter: L, text: Lacrimal nerve}
      - {letter: F, text: Frontal nerve}
      - {letter: T, text: Trochlear nerve}
      - {letter: S, text: Superior ophthalmic vein}
    body: This is why a retrobulbar block can leave the superior oblique working.
  - id: mnemonic-lr6-so4-r3
    title: LR6 SO4 R3
    summary: Nerve supply of the extraocular muscles
    aliases: [LR6SO4]
    conditionIds: [third-nerve-palsy, fourth-nerve-palsy, sixth-nerve-palsy]
    letters:
      - {letter: LR6, text: 'Lateral rectus: sixth nerve'}
      - {letter: SO4, text: 'Superior oblique: fourth nerve'}
      - {letter: R3, text: 'The rest: third nerve'}
    body: The third nerve also supplies the levator and carries the fibers that constrict the pupil.
  - id: mnemonic-mils
    title: MILS
    summary: Rectus insertions, nearest to farthest from the limbus
    letters:
      - {letter: M, text: 'Medial: 5.5 mm'}
      - {letter: I, text: 'Inferior: 6.5 mm'}
      - {letter: L, text: 'Lateral: 6.9 mm'}
      - {letter: S, text: 'Superior: 7.7 mm'}
    body: The sclera is thinnest just behind the insertions, a common site of blunt rupture.
  - id: mnemonic-mma-ghm-lac
    title: MMA GHM LAC
    summary: 'Stromal dystrophies: name, deposit and stain'
    aliases: [Marilyn Monroe mnemonic]
    conditionIds: [stromal-corneal-dystrophies]
    letters:
      - {letter: MMA, text: 'Macular: mucopolysaccharide, Alcian blue'}
      - {letter: GHM, text: 'Granular: hyaline, Masson trichrome'}
      - {letter: LAC, text: 'Lattice: amyloid, Congo red'}
    body: Macular dystrophy is recessive. The other two are dominant.
  - id: mnemonic-moles
    title: MOLES
    summary: Scoring a melanocytic choroidal lesion
    conditionIds: [choroidal-nevus, uveal-melanoma]
    letters:
      - {letter: M, text: Mushroom shape}
      - {letter: O, text: Orange pigment}
      - {letter: L, text: Large size}
      - {letter: E, text: Enlargement}
      - {letter: S, text: Subretinal fluid}
    body: Each scores 0 to 2. A total of 3 or more is a probable melanoma and needs urgent referral.
  - id: mnemonic-mop-the-floor-with-zest
    title: MoP the floor with Zest
    summary: Bones of the orbital floor
    aliases: [orbital floor bones]
    conditionIds: [orbital-fracture]
    letters:
      - {letter: M, text: Maxilla}
      - {letter: P, text: Palatine}
      - {letter: Z, text: Zygomatic}
    body: The floor is the only wall with no part of the sphenoid.
  - id: mnemonic-no-specs
    title: NO SPECS
    summary: Classes of thyroid eye disease
    aliases: [NOSPECS]
    conditionIds: [thyroid-eye-disease]
    letters:
      - {letter: N, text: No signs or symptoms}
      - {letter: O, text: 'Only signs, such as lid retraction'}
      - {letter: S, text: Soft tissue involvement}
      - {letter: P, text: Proptosis}
      - {letter: E, text: Extraocular muscle involvement}
      - {letter: C, text: Corneal involvement}
      - {letter: S, text: Sight loss from optic neuropathy}
    body: Patients do not pass through the classes in order, and the scheme does not measure activity.
  - id: mnemonic-o-tom-cat
    title: O TOM CAT
    summary: Contents of the cavernous sinus
    aliases: [OTOMCAT]
    conditionIds: [cavernous-sinus-syndrome]
    letters:
      - {letter: O, text: Oculomotor nerve}
      - {letter: T, text: Trochlear nerve}
      - {letter: O, text: Ophthalmic nerve (V1)}
      - {letter: M, text: Maxillary nerve (V2)}
      - {letter: C, text: Carotid artery}
      - {letter: A, text: Abducens nerve}
      - {letter: T, text: 'Trochlear nerve again, where the two words cross'}
    body: OTOM runs down the lateral wall. The artery and the sixth nerve lie within the sinus, so that nerve often fails first.
  - id: mnemonic-pam
    title: PAM
    summary: The triad of Horner syndrome
    conditionIds: [horner-syndrome]
    letters:
      - {letter: P, text: Ptosis of 1 to 2 mm}
      - {letter: A, text: Anhidrosis}
      - {letter: M, text: 'Miosis, with dilation lag'}
    body: Anhidrosis is slight or absent with a postganglionic lesion, including carotid dissection.
  - id: mnemonic-pepsi
    title: PEPSI
    summary: Associations of angioid streaks
    letters:
      - {letter: P, text: Pseudoxanthoma elasticum}
      - {letter: E, text: Ehlers-Danlos syndrome}
      - {letter: P, text: Paget disease of bone}
      - {letter: S, text: Sickle cell and other hemoglobinopathies}
      - {letter: I, text: Idiopathic}
    body: Pseudoxanthoma elasticum is by far the most common. The link with Ehlers-Danlos syndrome is traditional but weak.
  - id: mnemonic-phace
    title: PHACE
    summary: Associations of a large facial infantile hemangioma
    aliases: [PHACES]
    letters:
      - {letter: P, text: Posterior fossa malformations}
      - {letter: H, text: Hemangioma}
      - {letter: A, text: Arterial anomalies}
      - {letter: C, text: Cardiac defects and coarctation}
      - {letter: E, text: Eye anomalies}
    body: Image the heart and the head and neck arteries before starting propranolol.
  - id: mnemonic-pits
    title: PITS
    summary: Localizing a homonymous quadrantanopia
    conditionIds: [homonymous-hemianopia]
    letters:
      - {letter: PI, text: 'Parietal lesion: inferior defect'}
      - {letter: TS, text: 'Temporal lesion: superior defect'}
    body: The defect is on the side opposite the lesion. An occipital lesion can cause either.
  - id: mnemonic-predict
    title: PREDICT
    summary: Causes of leukocoria
    conditionIds: [retinoblastoma, coats-disease, congenital-cataract]
    letters:
      - {letter: P, text: Persistent fetal vasculature}
      - {letter: R, text: Retinoblastoma and retinopathy of prematurity}
      - {letter: E, text: Endophthalmitis}
      - {letter: D, text: Dysplasia of the retina}
      - {letter: I, text: Inflammatory membrane}
      - {letter: C, text: 'Cataract, Coats disease and coloboma'}
      - {letter: T, text: Toxocariasis}
    body: Treat it as retinoblastoma until a dilated examination shows otherwise.
  - id: mnemonic-ram-gap
    title: RAM GAP
    summary: Responding to the duochrome test
    aliases: [RAMGAP]
    conditionIds: [myopia, hyperopia]
    letters:
      - {letter: RAM, text: 'Red clearer: add minus'}
      - {letter: GAP, text: 'Green clearer: add plus'}
    body: The test relies on chromatic aberration, so it also works in color deficiency.
  - id: mnemonic-rsvp
    title: RSVP
    summary: Symptoms that need a same-day call after a graft or surgery
    conditionIds: [corneal-graft-rejection, endophthalmitis]
    letters:
      - {letter: R, text: Redness}
      - {letter: S, text: Sensitivity to light}
      - {letter: V, text: Vision getting worse}
      - {letter: P, text: Pain}
    body: Teach it to contact lens wearers too.
  - id: mnemonic-sam-fap
    title: SAM FAP
    summary: Power change when a rigid lens base curve changes
    aliases: [SAMFAP]
    letters:
      - {letter: SAM, text: 'Steeper: add minus'}
      - {letter: FAP, text: 'Flatter: add plus'}
    body: A change of 0.05 mm in radius alters the tear lens by about 0.25 D.
  - id: mnemonic-sin-rad
    title: SIN RAD
    summary: Secondary actions of the vertical muscles
    aliases: [SINRAD]
    letters:
      - {letter: SIN, text: Superior muscles intort}
      - {letter: RAD, text: Vertical recti adduct}
    body: It follows that the inferior muscles extort and the obliques abduct.
  - id: mnemonic-smel
    title: SMEL
    summary: Bones of the medial orbital wall
    conditionIds: [orbital-fracture]
    letters:
      - {letter: S, text: Sphenoid}
      - {letter: M, text: Maxilla}
      - {letter: E, text: Ethmoid}
      - {letter: L, text: Lacrimal}
    body: The wall lies beside the nose. Its thin ethmoid plate lets sinus infection into the orbit.
  - id: mnemonic-stumped
    title: STUMPED
    summary: Causes of a cloudy cornea at birth
    conditionIds: [primary-congenital-glaucoma]
    letters:
      - {letter: S, text: Sclerocornea}
      - {letter: T, text: 'Tears in Descemet membrane: forceps or glaucoma'}
      - {letter: U, text: Ulcer}
      - {letter: M, text: Metabolic disease}
      - {letter: P, text: Peters anomaly}
      - {letter: E, text: Endothelial dystrophy}
      - {letter: D, text: Dermoid}
    body: Measure pressure and corneal diameter first, to exclude glaucoma.
  - id: mnemonic-tfsom-dim
    title: TFSOM-DIM
    summary: Risk that a choroidal nevus will grow into melanoma
    aliases: [To find small ocular melanoma doing imaging]
    conditionIds: [choroidal-nevus, uveal-melanoma]
    letters:
      - {letter: T, text: Thickness over 2 mm}
      - {letter: F, text: Fluid under the retina}
      - {letter: S, text: 'Symptoms: acuity 20/50 or worse'}
      - {letter: O, text: Orange pigment}
      - {letter: M, text: Melanoma hollow on ultrasound}
      - {letter: DIM, text: Diameter over 5 mm}
    body: Risk rises with each factor that is present.
  - id: mnemonic-the-four-fs
    title: The four Fs
    summary: Symptoms of retinal detachment
    aliases: [4 Fs]
    conditionIds: [rhegmatogenous-retinal-detachment, retinal-tear]
    letters:
      - {letter: F, text: Flashes}
      - {letter: F, text: Floaters}
      - {letter: F, text: Field loss}
      - {letter: F, text: Falling acuity}
    body: Good acuity with field loss suggests that the macula is still attached, which makes repair more urgent.
  - id: mnemonic-thin-rpe
    title: THIN RPE
    summary: Causes of choroidal folds
    letters:
      - {letter: T, text: Tumor of the choroid}
      - {letter: H, text: Hypotony and hyperopia}
      - {letter: I, text: 'Inflammation, or idiopathic'}
      - {letter: N, text: Neovascular membrane}
      - {letter: R, text: Retrobulbar mass}
      - {letter: P, text: Papilledema}
      - {letter: E, text: 'Extraocular hardware, such as a buckle'}
    body: New unexplained folds warrant ultrasound and orbital imaging.
  - id: mnemonic-torch
    title: TORCH
    summary: Congenital infections that affect the eye
    aliases: [TORCHES]
    conditionIds: [congenital-cataract, ocular-toxoplasmosis]
    letters:
      - {letter: T, text: Toxoplasmosis}
      - {letter: O, text: 'Other: syphilis, varicella, Zika'}
      - {letter: R, text: Rubella}
      - {letter: C, text: Cytomegalovirus}
      - {letter: H, text: Herpes simplex}
    body: Look for chorioretinal scars, cataract, microphthalmia and glaucoma.
  - id: mnemonic-ugh
    title: UGH
    summary: The triad caused by an implant that rubs on the iris
    aliases: [Ellingson syndrome]
    conditionIds: [hyphema]
    letters:
      - {letter: U, text: Uveitis}
      - {letter: G, text: Glaucoma}
      - {letter: H, text: Hyphema}
    body: Look for transillumination defects over a haptic, and confirm with ultrasound biomicroscopy.
  - id: mnemonic-visa
    title: VISA
    summary: What to grade at each thyroid eye disease visit
    conditionIds: [thyroid-eye-disease]
    letters:
      - {letter: V, text: 'Vision: optic neuropathy'}
      - {letter: I, text: Inflammation and congestion}
      - {letter: S, text: Strabismus and motility}
      - {letter: A, text: Appearance and exposure}
    body: The order is also the priority of treatment.
  - id: mnemonic-wagr
    title: WAGR
    summary: The 11p13 deletion behind some sporadic aniridia
    letters:
      - {letter: W, text: Wilms tumor}
      - {letter: A, text: Aniridia}
      - {letter: G, text: Genitourinary anomalies}
      - {letter: R, text: Range of developmental delays}
    body: The deletion spans [PAX6](canthus://item/gene-pax6) and WT1.
