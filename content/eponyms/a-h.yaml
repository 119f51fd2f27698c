updated: 2027-01-09
items:
  - id: eponym-adie-pupil
    title: Adie pupil
    summary: A large pupil with a poor, sectoral light response and slow, sustained constriction at near, from ciliary ganglion damage. With absent tendon reflexes it is Holmes-Adie syndrome.
    conditionIds: [adie-tonic-pupil]
  - id: eponym-alexander-law
    title: Alexander law
    summary: Jerk nystagmus of vestibular origin grows stronger with gaze toward its fast phase.
    conditionIds: [nystagmus]
  - id: eponym-alport-syndrome
    title: Alport syndrome
    summary: A type IV collagen disorder with nephritis, hearing loss, anterior lenticonus and a dot-and-fleck retinopathy.
  - id: eponym-amsler-grid
    title: Amsler grid
    summary: A square grid that tests the central 20 degrees for distortion and scotomas when held at about 30 cm.
    aliases: [Amsler chart]
    conditionIds: [neovascular-age-related-macular-degeneration]
  - id: eponym-anton-syndrome
    title: Anton syndrome
    summary: Denial of blindness, with confabulation, after bilateral occipital damage.
    aliases: [Anton-Babinski syndrome]
  - id: eponym-arden-ratio
    title: Arden ratio
    summary: The light peak divided by the dark trough of the electro-oculogram. It is usually below 1.5 in Best disease.
    conditionIds: [best-disease]
  - id: eponym-argyll-robertson-pupils
    title: Argyll Robertson pupils
    summary: Small, irregular pupils that constrict briskly at near but not to light, classically in neurosyphilis.
    conditionIds: [ocular-syphilis]
  - id: eponym-arlt-line
    title: Arlt line
    summary: A horizontal scar across the upper tarsal conjunctiva in trachoma.
    conditionIds: [chlamydial-conjunctivitis-and-trachoma]
  - id: eponym-arlt-triangle
    title: Arlt triangle
    summary: The base-down wedge of inferior corneal endothelium where keratic precipitates settle.
    conditionIds: [anterior-uveitis]
  - id: eponym-axenfeld-rieger-syndrome
    title: Axenfeld-Rieger syndrome
    summary: Dominant anterior segment dysgenesis with posterior embryotoxon, iris strands and hypoplasia, and dental and umbilical anomalies. About half develop glaucoma.
    aliases: [Rieger anomaly]
  - id: eponym-bagolini-lenses
    title: Bagolini lenses
    summary: Finely striated plano lenses that test suppression and retinal correspondence with little dissociation.
    aliases: [Bagolini striated glasses]
  - id: eponym-balint-syndrome
    title: Bálint syndrome
    summary: Simultanagnosia, optic ataxia and ocular motor apraxia from bilateral parieto-occipital lesions.
  - id: eponym-bardet-biedl-syndrome
    title: Bardet-Biedl syndrome
    summary: A recessive ciliopathy with rod-cone dystrophy, obesity, polydactyly, hypogonadism and kidney disease.
    conditionIds: [retinitis-pigmentosa]
  - id: eponym-bell-phenomenon
    title: Bell phenomenon
    summary: Upward and outward rolling of the eyes on lid closure. A poor response raises the risk of exposure.
    aliases: [Bell's reflex]
    conditionIds: [exposure-keratopathy]
  - id: eponym-bergmeister-papilla
    title: Bergmeister papilla
    summary: A tuft of glial tissue on the disc, the posterior remnant of the hyaloid artery.
  - id: eponym-berlin-edema
    title: Berlin edema
    summary: Commotio retinae of the macula. The whitening is disruption of photoreceptor outer segments, not true edema.
    aliases: [Berlin oedema]
    conditionIds: [commotio-retinae]
  - id: eponym-bielschowsky-head-tilt-test
    title: Bielschowsky head tilt test
    summary: In superior oblique palsy, the hypertropia increases when the head tilts toward the affected side.
    conditionIds: [fourth-nerve-palsy]
  - id: eponym-bitot-spot
    title: Bitot spot
    summary: A foamy, keratinized patch on the temporal bulbar conjunctiva in vitamin A deficiency.
  - id: eponym-bjerrum-scotoma
    title: Bjerrum scotoma
    summary: An arcuate defect 10 to 20 degrees from fixation, running from the blind spot to the nasal horizontal meridian.
    conditionIds: [primary-open-angle-glaucoma]
  - id: eponym-bowman-layer
    title: Bowman layer
    summary: The acellular collagen layer beneath the corneal epithelium, about 10 µm thick. It does not regenerate.
    aliases: [Bowman's membrane]
  - id: eponym-brown-syndrome
    title: Brown syndrome
    summary: Limited elevation in adduction from a restricted superior oblique tendon, with a positive forced duction test.
  - id: eponym-bruch-membrane
    title: Bruch membrane
    summary: The five-layered sheet between the retinal pigment epithelium and the choriocapillaris.
    conditionIds: [dry-age-related-macular-degeneration]
  - id: eponym-bruckner-test
    title: Brückner test
    summary: Comparison of both red reflexes at once with a direct ophthalmoscope. Asymmetry suggests strabismus, anisometropia or an opacity.
    conditionIds: [amblyopia]
  - id: eponym-brushfield-spots
    title: Brushfield spots
    summary: Pale speckles in a ring on the peripheral iris, common in Down syndrome.
  - id: eponym-busacca-nodules
    title: Busacca nodules
    summary: Inflammatory nodules on the iris stroma, away from the pupil, in granulomatous uveitis.
    conditionIds: [ocular-sarcoidosis]
  - id: eponym-charles-bonnet-syndrome
    title: Charles Bonnet syndrome
    summary: Formed visual hallucinations in a person with vision loss who has insight and normal cognition.
    aliases: [visual release hallucinations]
  - id: eponym-cloquet-canal
    title: Cloquet canal
    summary: The channel through the vitreous left by the hyaloid artery.
    aliases: [hyaloid canal]
  - id: eponym-cogan-lid-twitch
    title: Cogan lid twitch
    summary: A brief overshoot of the upper lid on returning from downgaze to primary position, a sign of myasthenia.
    conditionIds: [myasthenia-gravis]
  - id: eponym-cogan-syndrome
    title: Cogan syndrome
    summary: Nonsyphilitic interstitial keratitis with vertigo and hearing loss, sometimes with aortitis. Prompt systemic steroids may save hearing.
  - id: eponym-dalen-fuchs-nodules
    title: Dalen-Fuchs nodules
    summary: Yellow-white clusters of epithelioid cells between the pigment epithelium and Bruch membrane.
    conditionIds: [sympathetic-ophthalmia, vogt-koyanagi-harada-disease]
  - id: eponym-dalrymple-sign
    title: Dalrymple sign
    summary: Upper lid retraction in primary gaze in thyroid eye disease.
    conditionIds: [thyroid-eye-disease]
  - id: eponym-descemet-membrane
    title: Descemet membrane
    summary: The basement membrane of the corneal endothelium, which thickens from about 3 µm at birth to 10 µm or more.
    conditionIds: [fuchs-endothelial-dystrophy]
  - id: eponym-eales-disease
    title: Eales disease
    summary: Idiopathic occlusive peripheral periphlebitis with recurrent vitreous hemorrhage in young men, linked to tuberculin sensitivity.
    conditionIds: [ocular-tuberculosis]
  - id: eponym-edinger-westphal-nucleus
    title: Edinger-Westphal nucleus
    summary: The midbrain source of parasympathetic fibers that travel with the third nerve to the pupil and ciliary muscle.
  - id: eponym-elschnig-pearls
    title: Elschnig pearls
    summary: Clusters of swollen, proliferating lens epithelial cells on the posterior capsule after cataract surgery.
    conditionIds: [posterior-capsule-opacification]
  - id: eponym-elschnig-spots
    title: Elschnig spots
    summary: Pigmented spots with pale halos, left by choriocapillaris infarcts in severe hypertension.
    conditionIds: [hypertensive-retinopathy]
  - id: eponym-fleischer-ring
    title: Fleischer ring
    summary: A ring of iron in the corneal epithelium around the base of the cone in keratoconus.
    conditionIds: [keratoconus]
  - id: eponym-foster-kennedy-syndrome
    title: Foster Kennedy syndrome
    summary: Optic atrophy on the side of a frontal mass, with papilledema in the other eye. Sequential ischemic neuropathy is a more common mimic.
    conditionIds: [papilledema]
  - id: eponym-fuchs-heterochromic-iridocyclitis
    title: Fuchs heterochromic iridocyclitis
    summary: Quiet, chronic, usually unilateral uveitis with diffuse stellate precipitates, iris atrophy, cataract and no posterior synechiae. It is linked to rubella.
    aliases: [Fuchs uveitis syndrome]
    conditionIds: [anterior-uveitis]
  - id: eponym-fuchs-spot
    title: Fuchs spot
    summary: A pigmented macular scar left by myopic choroidal neovascularization.
    aliases: [Förster-Fuchs spot]
    conditionIds: [pathologic-myopia]
  - id: eponym-goldenhar-syndrome
    title: Goldenhar syndrome
    summary: Limbal dermoids and upper lid coloboma with ear tags, hemifacial microsomia and vertebral anomalies.
    aliases: [oculoauriculovertebral spectrum]
  - id: eponym-gradenigo-syndrome
    title: Gradenigo syndrome
    summary: Sixth nerve palsy, facial pain and ear discharge from infection of the petrous apex.
    conditionIds: [sixth-nerve-palsy]
  - id: eponym-haab-striae
    title: Haab striae
    summary: Horizontal or curved breaks in Descemet membrane in congenital glaucoma. Forceps tears tend to be vertical.
    conditionIds: [primary-congenital-glaucoma]
  - id: eponym-hasner-valve
    title: Hasner valve
    summary: The mucosal fold at the lower end of the nasolacrimal duct, the usual site of congenital obstruction.
    aliases: [valve of Hasner]
    conditionIds: [nasolacrimal-duct-obstruction]
  - id: eponym-henle-fiber-layer
    title: Henle fiber layer
    summary: The obliquely running photoreceptor axons around the fovea, which give shape to petaloid edema and the macular star.
    conditionIds: [cystoid-macular-edema]
  - id: eponym-herbert-pits
    title: Herbert pits
    summary: Depressions at the upper limbus left by healed trachoma follicles.
    conditionIds: [chlamydial-conjunctivitis-and-trachoma]
  - id: eponym-hering-law
    title: Hering law
    summary: Yoke muscles receive equal innervation, so a deviation is larger when the paretic eye fixates.
    aliases: [law of equal innervation]
  - id: eponym-hertel-exophthalmometer
    title: Hertel exophthalmometer
    summary: An instrument that rests on both lateral orbital rims and measures corneal projection with mirrors or prisms.
    conditionIds: [thyroid-eye-disease]
  - id: eponym-hess-screen
    title: Hess screen
    summary: A dissociated plot of each eye's movements. The smaller field belongs to the affected eye.
    aliases: [Hess chart]
  - id: eponym-hirschberg-test
    title: Hirschberg test
    summary: 'An estimate of strabismus from the corneal light reflex: 1 mm of decentration is classically 7 degrees, or 15 prism diopters.'
    aliases: [corneal light reflex test]
    conditionIds: [esotropia]
  - id: eponym-hollenhorst-plaque
    title: Hollenhorst plaque
    summary: A bright cholesterol embolus at a retinal arteriolar bifurcation, usually from the carotid.
    aliases: [cholesterol embolus]
    conditionIds: [branch-retinal-artery-occlusion, amaurosis-fugax]
  - id: eponym-horner-trantas-dots
    title: Horner-Trantas dots
    summary: White limbal collections of eosinophils and epithelial cells in vernal disease.
    aliases: [Trantas dots]
    conditionIds: [vernal-and-atopic-keratoconjunctivitis]
  - id: eponym-hudson-stahli-line
    title: Hudson-Stähli line
    summary: A horizontal epithelial iron line at the junction of the middle and lower thirds of the aging cornea.
  - id: eponym-hutchinson-sign
    title: Hutchinson sign
    summary: Zoster vesicles on the tip, side or root of the nose. Nasociliary involvement makes eye disease much more likely.
    conditionIds: [herpes-zoster-ophthalmicus]
  - id: eponym-hutchinson-triad
    title: Hutchinson triad
    summary: Interstitial keratitis, notched incisors and deafness in late congenital syphilis.
    conditionIds: [ocular-syphilis]
