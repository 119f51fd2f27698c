updated: 2027-01-09
items:
  - id: eponym-imbert-fick-principle
    title: Imbert-Fick principle
    summary: Pressure in a thin, dry, flexible sphere equals the flattening force divided by the flattened area. It underlies applanation tonometry.
  - id: eponym-irvine-gass-syndrome
    title: Irvine-Gass syndrome
    summary: Cystoid macular edema after cataract surgery, typically at 4 to 10 weeks, with disc leakage on angiography.
    conditionIds: [cystoid-macular-edema]
  - id: eponym-ishihara-plates
    title: Ishihara plates
    summary: Pseudoisochromatic plates that screen for red-green deficiency. They do not test blue-yellow vision.
    conditionIds: [color-vision-deficiency]
  - id: eponym-jackson-cross-cylinder
    title: Jackson cross cylinder
    summary: A lens with equal and opposite cylinders at right angles, flipped to refine cylinder axis and power.
    conditionIds: [astigmatism]
  - id: eponym-jones-dye-test
    title: Jones dye test
    summary: Recovery of fluorescein from the nose, unaided (test I) or after irrigation (test II), to assess tear drainage.
    conditionIds: [nasolacrimal-duct-obstruction]
  - id: eponym-kayser-fleischer-ring
    title: Kayser-Fleischer ring
    summary: Golden-brown copper in peripheral Descemet membrane in Wilson disease, first seen superiorly by gonioscopy.
    aliases: [KF ring, Wilson disease]
  - id: eponym-kearns-sayre-syndrome
    title: Kearns-Sayre syndrome
    summary: A mitochondrial DNA deletion causing progressive external ophthalmoplegia and pigmentary retinopathy before age 20. Heart block can be fatal, so obtain an ECG.
  - id: eponym-khodadoust-line
    title: Khodadoust line
    summary: An advancing line of white cells on the endothelium of a corneal graft, diagnostic of rejection.
    conditionIds: [corneal-graft-rejection]
  - id: eponym-koeppe-nodules
    title: Koeppe nodules
    summary: Inflammatory nodules at the pupil margin in anterior uveitis.
    conditionIds: [anterior-uveitis]
  - id: eponym-krimsky-test
    title: Krimsky test
    summary: Measurement of strabismus with the prism that centers the corneal light reflex.
  - id: eponym-krukenberg-spindle
    title: Krukenberg spindle
    summary: A vertical band of pigment on the central corneal endothelium.
    conditionIds: [pigment-dispersion-syndrome]
  - id: eponym-lisch-nodules
    title: Lisch nodules
    summary: Tan, dome-shaped iris hamartomas, found in nearly all adults with neurofibromatosis type 1.
  - id: eponym-maddox-rod
    title: Maddox rod
    summary: A row of cylinders that turns a point of light into a perpendicular line, to measure phorias. Two rods measure torsion.
    aliases: [double Maddox rod]
    conditionIds: [fourth-nerve-palsy]
  - id: eponym-marcus-gunn-jaw-winking
    title: Marcus Gunn jaw-winking
    summary: A congenitally ptotic lid that lifts with jaw movement, because trigeminal fibers supply the levator.
    aliases: [jaw wink]
    conditionIds: [ptosis]
  - id: eponym-marcus-gunn-pupil
    title: Marcus Gunn pupil
    summary: A relative afferent pupillary defect, shown by the swinging light test.
    conditionIds: [optic-neuritis]
  - id: eponym-meyer-loop
    title: Meyer loop
    summary: The optic radiation fibers that sweep through the temporal lobe. Damage causes a contralateral upper quadrantanopia.
    conditionIds: [homonymous-hemianopia]
  - id: eponym-miller-fisher-syndrome
    title: Miller Fisher syndrome
    summary: Ophthalmoplegia, ataxia and areflexia with anti-GQ1b antibodies, a variant of Guillain-Barré syndrome.
  - id: eponym-mittendorf-dot
    title: Mittendorf dot
    summary: A small opacity on the inferonasal posterior lens capsule, the anterior remnant of the hyaloid artery.
  - id: eponym-mobius-syndrome
    title: Möbius syndrome
    summary: Congenital facial weakness with limited abduction or horizontal gaze, usually on both sides.
    aliases: [Moebius syndrome]
  - id: eponym-mooren-ulcer
    title: Mooren ulcer
    summary: A painful idiopathic peripheral corneal ulcer with an overhanging edge and no scleritis. Systemic vasculitis must be excluded.
    conditionIds: [peripheral-ulcerative-keratitis]
  - id: eponym-morgagnian-cataract
    title: Morgagnian cataract
    summary: A hypermature cataract whose nucleus has sunk in liquefied cortex.
    conditionIds: [cataract, lens-induced-glaucoma]
  - id: eponym-muller-muscle
    title: Müller muscle
    summary: The sympathetically supplied smooth muscle that lifts the upper lid about 2 mm.
    aliases: [superior tarsal muscle, Mueller muscle]
    conditionIds: [horner-syndrome]
  - id: eponym-munson-sign
    title: Munson sign
    summary: A V-shaped bulge of the lower lid on downgaze in advanced keratoconus.
    conditionIds: [keratoconus]
  - id: eponym-parinaud-oculoglandular-syndrome
    title: Parinaud oculoglandular syndrome
    summary: Unilateral granulomatous conjunctivitis with a visibly swollen preauricular or submandibular node, most often from Bartonella.
  - id: eponym-parinaud-syndrome
    title: Parinaud syndrome
    summary: Upgaze palsy, convergence-retraction movements, light-near dissociation and lid retraction (Collier sign) from a dorsal midbrain lesion.
    aliases: [dorsal midbrain syndrome, Collier sign]
  - id: eponym-parks-three-step-test
    title: Parks three-step test
    summary: Isolates one weak vertical muscle by asking which eye is higher, in which side gaze it is worse, and with which head tilt.
    aliases: [Parks-Bielschowsky test]
    conditionIds: [fourth-nerve-palsy]
  - id: eponym-paton-lines
    title: Paton lines
    summary: Curved retinal folds concentric with a swollen disc, usually on its temporal side.
    aliases: [Paton folds]
    conditionIds: [papilledema]
  - id: eponym-peters-anomaly
    title: Peters anomaly
    summary: A congenital central corneal opacity with a defect in Descemet membrane and adhesions to the iris or lens.
  - id: eponym-prentice-rule
    title: Prentice rule
    summary: Induced prism, in prism diopters, equals lens power times the distance from the optical center in centimeters.
  - id: eponym-pulfrich-phenomenon
    title: Pulfrich phenomenon
    summary: A pendulum seems to swing in an ellipse because one optic nerve conducts more slowly.
    conditionIds: [optic-neuritis]
  - id: eponym-purkinje-images
    title: Purkinje images
    summary: The four reflections from the front and back of the cornea and lens. Only the fourth is inverted.
    aliases: [Purkinje-Sanson images]
  - id: eponym-purtscher-retinopathy
    title: Purtscher retinopathy
    summary: Patches of retinal whitening and hemorrhage around the disc after head or chest trauma. Pancreatitis causes a similar picture.
    aliases: [Purtscher flecken]
  - id: eponym-roth-spot
    title: Roth spot
    summary: A white-centered retinal hemorrhage, seen in endocarditis, leukemia, anemia and diabetes.
  - id: eponym-salzmann-nodules
    title: Salzmann nodules
    summary: Smooth, blue-gray subepithelial corneal nodules, often after chronic surface inflammation.
    aliases: [Salzmann nodular degeneration]
  - id: eponym-sampaolesi-line
    title: Sampaolesi line
    summary: Pigment deposited in front of Schwalbe line, seen in pseudoexfoliation and pigment dispersion.
    conditionIds: [pseudoexfoliation-syndrome, pigment-dispersion-syndrome]
  - id: eponym-schirmer-test
    title: Schirmer test
    summary: Wetting of a paper strip hooked over the lower lid for 5 minutes. Without anesthetic, 5 mm or less indicates marked aqueous deficiency.
    conditionIds: [dry-eye-disease, sjogren-syndrome]
  - id: eponym-schlemm-canal
    title: Schlemm canal
    summary: The circular channel that collects aqueous from the trabecular meshwork and passes it toward the episcleral veins.
    aliases: [canal of Schlemm]
  - id: eponym-schwalbe-line
    title: Schwalbe line
    summary: The end of Descemet membrane and the most anterior landmark in gonioscopy.
  - id: eponym-seidel-test
    title: Seidel test
    summary: Concentrated fluorescein painted over a suspected leak. Escaping aqueous dilutes it into a bright green stream under blue light.
    aliases: [Seidel sign]
    conditionIds: [open-globe-injury, blebitis]
  - id: eponym-shafer-sign
    title: Shafer sign
    summary: Pigment granules in the anterior vitreous, which strongly suggest a retinal break.
    aliases: [tobacco dust, Shaffer sign]
    conditionIds: [retinal-tear]
  - id: eponym-sherrington-law
    title: Sherrington law
    summary: When an eye muscle contracts, its antagonist in the same eye relaxes. Duane syndrome breaks this law.
    aliases: [reciprocal innervation]
    conditionIds: [duane-syndrome]
  - id: eponym-snellen-chart
    title: Snellen chart
    summary: An acuity chart scored as test distance over the distance at which the letter subtends 5 minutes of arc.
  - id: eponym-stickler-syndrome
    title: Stickler syndrome
    summary: A collagen disorder with high myopia, abnormal vitreous, cleft palate, deafness and arthropathy. It is the leading inherited cause of retinal detachment.
    conditionIds: [rhegmatogenous-retinal-detachment]
  - id: eponym-stocker-line
    title: Stocker line
    summary: An epithelial iron line in front of the head of a pterygium.
    conditionIds: [pterygium-and-pinguecula]
  - id: eponym-sturge-weber-syndrome
    title: Sturge-Weber syndrome
    summary: A facial port-wine birthmark with leptomeningeal angioma, glaucoma and diffuse choroidal hemangioma on the same side.
    aliases: [encephalotrigeminal angiomatosis]
  - id: eponym-susac-syndrome
    title: Susac syndrome
    summary: An autoimmune microangiopathy with branch retinal artery occlusions, hearing loss and encephalopathy with callosal lesions.
    conditionIds: [branch-retinal-artery-occlusion]
  - id: eponym-tenon-capsule
    title: Tenon capsule
    summary: The fibroelastic sheath around the globe from the limbus to the optic nerve.
    aliases: [fascia bulbi, sub-Tenon space]
  - id: eponym-terrien-marginal-degeneration
    title: Terrien marginal degeneration
    summary: Slow, painless peripheral corneal thinning that starts superiorly, with intact epithelium and a leading edge of lipid.
  - id: eponym-terson-syndrome
    title: Terson syndrome
    summary: Vitreous, subhyaloid or retinal hemorrhage accompanying subarachnoid or other intracranial hemorrhage.
    conditionIds: [vitreous-hemorrhage]
  - id: eponym-thygeson-keratitis
    title: Thygeson keratitis
    summary: Recurrent bilateral clusters of raised gray epithelial dots in a white eye, very responsive to mild steroids.
    aliases: [Thygeson superficial punctate keratitis]
  - id: eponym-tillaux-spiral
    title: Tillaux spiral
    summary: 'The line of rectus insertions behind the limbus: medial 5.5, inferior 6.5, lateral 6.9 and superior 7.7 mm.'
    aliases: [spiral of Tillaux]
  - id: eponym-tolosa-hunt-syndrome
    title: Tolosa-Hunt syndrome
    summary: Painful ophthalmoplegia from idiopathic granulomatous inflammation of the cavernous sinus. It is a diagnosis of exclusion.
    conditionIds: [cavernous-sinus-syndrome]
  - id: eponym-uhthoff-phenomenon
    title: Uhthoff phenomenon
    summary: Temporary worsening of vision with heat or exercise in a demyelinated optic nerve.
    conditionIds: [optic-neuritis]
  - id: eponym-usher-syndrome
    title: Usher syndrome
    summary: Recessive retinitis pigmentosa with sensorineural hearing loss.
    conditionIds: [retinitis-pigmentosa]
  - id: eponym-van-herick-technique
    title: Van Herick technique
    summary: A slit-lamp comparison of peripheral chamber depth with corneal thickness. One quarter or less calls for gonioscopy.
    conditionIds: [chronic-angle-closure-and-narrow-angles]
  - id: eponym-vogt-striae
    title: Vogt striae
    summary: Fine vertical stress lines in the deep stroma in keratoconus, which vanish with gentle pressure on the globe.
    conditionIds: [keratoconus]
  - id: eponym-von-graefe-sign
    title: Von Graefe sign
    summary: Delayed descent of the upper lid as the eye moves down, in thyroid eye disease.
    conditionIds: [thyroid-eye-disease]
  - id: eponym-vossius-ring
    title: Vossius ring
    summary: A ring of iris pigment stamped on the anterior lens capsule by blunt trauma.
    conditionIds: [hyphema]
  - id: eponym-weiss-ring
    title: Weiss ring
    summary: A ring-shaped floater of glial tissue pulled from the disc margin by a vitreous detachment.
    conditionIds: [posterior-vitreous-detachment]
  - id: eponym-wessely-ring
    title: Wessely ring
    summary: A sterile ring of immune complexes and white cells in the corneal stroma.
    aliases: [immune ring]
    conditionIds: [herpes-simplex-keratitis]
  - id: eponym-worth-four-dot-test
    title: Worth four-dot test
    summary: Four lights seen through red-green glasses. Four indicates fusion, two or three suppression, and five diplopia.
    aliases: [Worth 4 dot]
  - id: eponym-zinn-annulus
    title: Zinn annulus
    summary: The tendinous ring at the orbital apex from which the four rectus muscles arise.
    aliases: [annulus of Zinn, common tendinous ring]
