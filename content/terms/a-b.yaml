updated: 2027-01-09
items:
  - id: term-a-scan
    title: A-scan
    summary: One-dimensional ultrasound that plots echoes as spikes, used for axial length and the internal reflectivity of tumors.
  - id: term-abduction
    title: Abduction
    summary: Rotation of one eye away from the nose, by the lateral rectus.
    conditionIds: [sixth-nerve-palsy]
  - id: term-aberrant-regeneration
    title: Aberrant regeneration
    summary: Miswired regrowth of a damaged nerve, such as lid elevation on adduction or downgaze after third nerve palsy. It points to compression or trauma, not ischemia.
    aliases: [oculomotor synkinesis]
    conditionIds: [third-nerve-palsy]
  - id: term-accommodation
    title: Accommodation
    summary: The gain in lens power for near focus when the ciliary muscle contracts and the zonules slacken.
    aliases: [focusing]
    conditionIds: [presbyopia]
  - id: term-achromatopsia
    title: Achromatopsia
    summary: Congenital absence of cone function, with poor acuity, photophobia, nystagmus and little or no color vision.
    aliases: [rod monochromatism, total color blindness]
    conditionIds: [color-vision-deficiency]
  - id: term-add
    title: Add
    summary: The plus power added to a distance prescription for near work.
    aliases: [reading addition, near add]
    conditionIds: [presbyopia]
  - id: term-adduction
    title: Adduction
    summary: Rotation of one eye toward the nose, by the medial rectus.
    conditionIds: [internuclear-ophthalmoplegia]
  - id: term-adnexa
    title: Adnexa
    summary: 'The structures around the globe: lids, lacrimal apparatus and orbital contents.'
    aliases: [ocular adnexa]
  - id: term-after-image
    title: After-image
    summary: An image that persists after its stimulus is gone, usually in complementary colors.
    aliases: [afterimage]
  - id: term-against-the-rule-astigmatism
    title: Against-the-rule astigmatism
    summary: Astigmatism with the steepest corneal meridian near horizontal, corrected by minus cylinder near axis 90.
    conditionIds: [astigmatism]
  - id: term-albinism
    title: Albinism
    summary: Inherited lack of melanin, with iris transillumination, foveal hypoplasia, nystagmus and excess crossing of fibers at the chiasm.
    aliases: [ocular albinism, oculocutaneous albinism]
    conditionIds: [nystagmus]
  - id: term-altitudinal-defect
    title: Altitudinal defect
    summary: Loss of the upper or lower half of the field that respects the horizontal meridian. Typical of ischemic optic neuropathy and hemiretinal occlusion.
    conditionIds: [nonarteritic-anterior-ischemic-optic-neuropathy, branch-retinal-artery-occlusion]
  - id: term-amaurosis
    title: Amaurosis
    summary: Loss of sight, classically with no visible change in the eye.
    conditionIds: [amaurosis-fugax]
  - id: term-ametropia
    title: Ametropia
    summary: 'Any refractive error: distant objects do not focus on the retina of the relaxed eye.'
    aliases: [refractive error]
    conditionIds: [myopia, hyperopia, astigmatism]
  - id: term-amniotic-membrane
    title: Amniotic membrane
    summary: The innermost placental layer, used as a graft or dressing to calm inflammation and promote epithelial healing.
    aliases: [amnion graft]
    conditionIds: [stevens-johnson-syndrome, chemical-injury]
  - id: term-amplitude-of-accommodation
    title: Amplitude of accommodation
    summary: The greatest focusing power that an eye can add, about 14 D in childhood and under 2 D by the mid-50s.
    conditionIds: [presbyopia]
  - id: term-angioid-streaks
    title: Angioid streaks
    summary: Breaks in a brittle Bruch membrane that radiate from the disc and can admit choroidal new vessels. Most often linked to pseudoxanthoma elasticum.
  - id: term-angle-kappa
    title: Angle kappa
    summary: The angle between the visual and pupillary axes. A positive angle moves the corneal reflex nasally and mimics exotropia.
    conditionIds: [exotropia]
  - id: term-angle-recession
    title: Angle recession
    summary: A tear between the longitudinal and circular fibers of the ciliary muscle, seen as a widened ciliary body band.
    conditionIds: [angle-recession-glaucoma]
  - id: term-aniridia
    title: Aniridia
    summary: Near-total congenital absence of the iris, with foveal hypoplasia, glaucoma and limbal failure. Sporadic cases need testing for Wilms tumor risk.
  - id: term-aniseikonia
    title: Aniseikonia
    summary: A difference in the size or shape of the images perceived by the two eyes.
  - id: term-anisocoria
    title: Anisocoria
    summary: Unequal pupils. A difference that grows in the dark implicates the smaller pupil; one that grows in the light, the larger.
    aliases: [unequal pupils]
    conditionIds: [horner-syndrome, adie-tonic-pupil, third-nerve-palsy]
  - id: term-anisometropia
    title: Anisometropia
    summary: A difference in refractive error between the eyes, usually of 1 D or more.
    conditionIds: [amblyopia]
  - id: term-ankyloblepharon
    title: Ankyloblepharon
    summary: Partial or complete fusion of the upper and lower lid margins.
    conditionIds: [mucous-membrane-pemphigoid]
  - id: term-anomalous-retinal-correspondence
    title: Anomalous retinal correspondence
    summary: An adaptation to childhood strabismus in which one fovea shares a visual direction with an extrafoveal point in the other eye.
    conditionIds: [esotropia]
  - id: term-anophthalmia
    title: Anophthalmia
    summary: Absence of the globe, congenital or after surgery.
    aliases: [anophthalmos]
  - id: term-anterior-chamber
    title: Anterior chamber
    summary: The aqueous-filled space between the cornea and the iris, about 3 mm deep centrally.
  - id: term-anterior-chamber-angle
    title: Anterior chamber angle
    summary: 'The recess between cornea and iris. From front to back: Schwalbe line, trabecular meshwork, scleral spur and ciliary body band.'
    aliases: [iridocorneal angle, drainage angle]
    conditionIds: [chronic-angle-closure-and-narrow-angles]
  - id: term-aphakia
    title: Aphakia
    summary: Absence of the crystalline lens, with no implant in its place.
    aliases: [aphakic]
  - id: term-applanation-tonometry
    title: Applanation tonometry
    summary: Measurement of eye pressure from the force that flattens a fixed area of cornea, 3.06 mm across in the Goldmann instrument.
    conditionIds: [ocular-hypertension]
  - id: term-aqueous-humor
    title: Aqueous humor
    summary: Clear fluid secreted by the ciliary processes at about 2 to 3 µL per minute. It nourishes the lens and cornea.
    aliases: [aqueous humour]
  - id: term-arcuate-scotoma
    title: Arcuate scotoma
    summary: A field defect that arches from the blind spot around fixation to the nasal horizontal meridian, following a nerve fiber bundle.
    aliases: [arcuate defect]
    conditionIds: [primary-open-angle-glaucoma]
  - id: term-arcus
    title: Arcus
    summary: A gray-white ring of lipid in the peripheral cornea, with a clear zone at the limbus. Check lipids in a patient under 40.
    aliases: [arcus senilis, corneal arcus]
  - id: term-arteriovenous-nicking
    title: Arteriovenous nicking
    summary: Narrowing of a retinal vein where a thickened arteriole crosses it in their shared sheath.
    aliases: [AV nicking, AV nipping]
    conditionIds: [hypertensive-retinopathy, branch-retinal-vein-occlusion]
  - id: term-asteroid-hyalosis
    title: Asteroid hyalosis
    summary: Calcium-lipid particles suspended in the vitreous that return to position after eye movement. Usually unilateral and seldom symptomatic.
  - id: term-asthenopia
    title: Asthenopia
    summary: Eye fatigue, ache or headache brought on by visual effort.
    aliases: [eye strain, eyestrain]
    conditionIds: [convergence-insufficiency, hyperopia]
  - id: term-axial-length
    title: Axial length
    summary: The distance from the front of the cornea to the retina, about 23.5 mm in adults. One millimeter changes refraction by about 2.5 to 3 D.
    conditionIds: [myopia]
  - id: term-axis
    title: Axis
    summary: The meridian in which a cylindrical lens has no power, written from 1 to 180 degrees.
    aliases: [cylinder axis]
    conditionIds: [astigmatism]
  - id: term-b-scan
    title: B-scan
    summary: Two-dimensional ultrasound of the globe and orbit, used when the fundus cannot be seen.
    aliases: [ocular ultrasound, echography]
    conditionIds: [vitreous-hemorrhage]
  - id: term-bandage-contact-lens
    title: Bandage contact lens
    summary: A soft lens worn continuously to relieve pain and protect healing epithelium.
    aliases: [therapeutic contact lens]
    conditionIds: [recurrent-corneal-erosion]
  - id: term-base-curve
    title: Base curve
    summary: The radius of the central back surface of a contact lens; a smaller number is steeper. In spectacles, the reference front curve.
  - id: term-binocular-vision
    title: Binocular vision
    summary: The combined use of both eyes to form one percept, through simultaneous perception, fusion and stereopsis.
  - id: term-biometry
    title: Biometry
    summary: Measurement of axial length, corneal power and chamber depth to choose an intraocular lens.
    conditionIds: [cataract]
  - id: term-bleb
    title: Bleb
    summary: A subconjunctival reservoir of aqueous created by glaucoma filtration surgery.
    aliases: [filtering bleb]
    conditionIds: [blebitis]
  - id: term-blepharochalasis
    title: Blepharochalasis
    summary: Recurrent painless lid edema in young people that leaves thin, wrinkled skin and sometimes ptosis.
  - id: term-blepharophimosis
    title: Blepharophimosis
    summary: Horizontally shortened palpebral fissures, often inherited with ptosis, telecanthus and epicanthus inversus.
    conditionIds: [ptosis]
  - id: term-blepharoplasty
    title: Blepharoplasty
    summary: Surgery to remove or reposition excess lid skin, muscle or fat.
    aliases: [eyelid lift]
  - id: term-blind-spot
    title: Blind spot
    summary: The normal scotoma of the optic disc, about 15 degrees temporal to fixation and slightly below the horizontal.
    aliases: [physiologic scotoma]
    conditionIds: [papilledema]
  - id: term-bone-spicules
    title: Bone spicules
    summary: Branching clumps of pigment that have migrated around retinal vessels after photoreceptor loss.
    conditionIds: [retinitis-pigmentosa]
  - id: term-break-up-time
    title: Break-up time
    summary: Seconds from a blink to the first gap in the tear film. Under 10 seconds by a noninvasive method indicates instability.
    aliases: [tear breakup time]
    conditionIds: [dry-eye-disease]
  - id: term-bullous-keratopathy
    title: Bullous keratopathy
    summary: Corneal edema with painful epithelial blisters, caused by endothelial failure.
    conditionIds: [fuchs-endothelial-dystrophy]
  - id: term-bulls-eye-maculopathy
    title: Bull's-eye maculopathy
    summary: A ring of pigment epithelial atrophy around a spared foveal center, seen in hydroxychloroquine toxicity and cone and Stargardt dystrophies.
    aliases: [bullseye maculopathy]
    conditionIds: [hydroxychloroquine-retinopathy, stargardt-disease]
  - id: term-buphthalmos
    title: Buphthalmos
    summary: Enlargement of the eye from raised pressure before about age 3.
    aliases: [ox eye]
    conditionIds: [primary-congenital-glaucoma]
