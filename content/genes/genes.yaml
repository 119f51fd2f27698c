updated: 2027-01-09
items:
  - id: gene-abca4
    title: ABCA4
    summary: Stargardt disease, cone-rod dystrophy and some retinitis pigmentosa.
    aliases: [ABCR]
    conditionIds: [stargardt-disease]
    inheritance: [autosomalRecessive]
    locus: 1p22.1
    body: Encodes a photoreceptor transporter that clears retinoid from outer segment discs. Failure loads the pigment epithelium with lipofuscin. Advise against vitamin A supplements.
  - id: gene-abcc6
    title: ABCC6
    summary: Pseudoxanthoma elasticum, with angioid streaks and a peau d'orange fundus.
    aliases: [PXE]
    inheritance: [autosomalRecessive]
    locus: 16p13.11
    body: Low plasma pyrophosphate lets elastic tissue calcify, including Bruch membrane. Watch for choroidal neovascularization and advise eye protection.
  - id: gene-adamtsl4
    title: ADAMTSL4
    summary: Isolated ectopia lentis, and ectopia lentis et pupillae.
    conditionIds: [ectopia-lentis]
    inheritance: [autosomalRecessive]
    locus: 1q21.2
    body: Encodes a protein that supports fibrillin microfibril assembly in the zonules. The aorta is not affected.
  - id: gene-arms2
    title: ARMS2
    summary: Susceptibility to age-related macular degeneration.
    aliases: [HTRA1, LOC387715]
    conditionIds: [dry-age-related-macular-degeneration, neovascular-age-related-macular-degeneration]
    inheritance: [complex]
    locus: 10q26.13
    body: The A69S variant is inherited together with variants of the neighboring HTRA1. Routine testing does not change treatment.
  - id: gene-bap1
    title: BAP1
    summary: Uveal melanoma with a high risk of metastasis; BAP1 tumor predisposition syndrome.
    conditionIds: [uveal-melanoma]
    inheritance: [autosomalDominant, somatic]
    locus: 3p21.1
    body: A tumor suppressor, usually lost in the tumor together with monosomy 3. Germline carriers also risk mesothelioma, renal cell carcinoma and skin melanoma.
  - id: gene-bbs1
    title: BBS1
    summary: 'Bardet-Biedl syndrome: rod-cone dystrophy, obesity, polydactyly and kidney disease.'
    conditionIds: [retinitis-pigmentosa]
    inheritance: [autosomalRecessive]
    locus: 11q13.2
    body: Encodes part of a complex that moves proteins through cilia. M390R is the most common variant.
  - id: gene-best1
    title: BEST1
    summary: Best vitelliform macular dystrophy and recessive bestrophinopathy.
    aliases: [VMD2, bestrophin]
    conditionIds: [best-disease]
    inheritance: [autosomalDominant, autosomalRecessive]
    locus: 11q12.3
    body: Encodes a calcium-activated chloride channel of the pigment epithelium, which explains the reduced light rise on the electro-oculogram.
  - id: gene-cacna1f
    title: CACNA1F
    summary: Incomplete congenital stationary night blindness.
    aliases: [CSNB2]
    inheritance: [xLinked]
    locus: Xp11.23
    body: Encodes a calcium channel at the photoreceptor synapse. The electroretinogram is electronegative, and not every patient notices night blindness.
  - id: gene-cbs
    title: CBS
    summary: Homocystinuria, with lens dislocation that is classically downward.
    aliases: [cystathionine beta-synthase]
    conditionIds: [ectopia-lentis]
    inheritance: [autosomalRecessive]
    locus: 21q22.3
    body: Homocysteine accumulates and the zonules break. Thromboembolism is a major risk, especially around general anesthesia.
  - id: gene-cep290
    title: CEP290
    summary: Leber congenital amaurosis type 10; Joubert and Senior-Løken syndromes.
    aliases: [LCA10]
    inheritance: [autosomalRecessive]
    locus: 12q21.32
    body: Encodes a protein of the connecting cilium. The common variant, c.2991+1655A>G, is deep in an intron and can be missed by exome sequencing.
  - id: gene-cfh
    title: CFH
    summary: Susceptibility to age-related macular degeneration; early-onset cuticular drusen.
    aliases: [complement factor H]
    conditionIds: [dry-age-related-macular-degeneration]
    inheritance: [complex]
    locus: 1q31.3
    body: Encodes a regulator of the alternative complement pathway. Y402H is the best-known risk variant.
  - id: gene-chm
    title: CHM
    summary: Choroideremia.
    aliases: [REP1]
    inheritance: [xLinked]
    locus: Xq21.2
    body: Encodes Rab escort protein 1. Males lose night and peripheral vision, keeping a central island until midlife. Carriers have patchy pigment mottling.
  - id: gene-chst6
    title: CHST6
    summary: Macular corneal dystrophy.
    conditionIds: [stromal-corneal-dystrophies]
    inheritance: [autosomalRecessive]
    locus: 16q23.1
    body: Unsulfated keratan accumulates and stains with Alcian blue. Haze reaches the limbus, with no clear stroma between the spots.
  - id: gene-cnga3
    title: CNGA3
    summary: Achromatopsia.
    aliases: [ACHM2]
    conditionIds: [color-vision-deficiency]
    inheritance: [autosomalRecessive]
    locus: 2q11.2
    body: Encodes the alpha subunit of the cone cGMP-gated channel. It is the leading cause in the Middle East and China.
  - id: gene-cngb3
    title: CNGB3
    summary: Achromatopsia, of which it is the leading cause in people of European descent.
    aliases: [ACHM3]
    conditionIds: [color-vision-deficiency]
    inheritance: [autosomalRecessive]
    locus: 8q21.3
    body: Encodes the beta subunit of the cone cGMP-gated channel. Cone responses are absent while rod responses are near normal.
  - id: gene-col2a1
    title: COL2A1
    summary: Stickler syndrome type 1, with high myopia and retinal detachment.
    conditionIds: [rhegmatogenous-retinal-detachment, lattice-degeneration]
    inheritance: [autosomalDominant]
    locus: 12q13.11
    body: Encodes type II collagen. The vitreous has a membranous anomaly, and giant tears are common enough that prophylactic retinopexy is considered.
  - id: gene-col4a5
    title: COL4A5
    summary: Alport syndrome, with anterior lenticonus and fleck retinopathy.
    inheritance: [xLinked]
    locus: Xq22.3
    body: Encodes a type IV collagen chain of the lens capsule, glomerulus and cochlea. Check urine and hearing.
  - id: gene-col8a2
    title: COL8A2
    summary: Early-onset Fuchs endothelial corneal dystrophy.
    conditionIds: [fuchs-endothelial-dystrophy]
    inheritance: [autosomalDominant]
    locus: 1p34.3
    body: Encodes a collagen of Descemet membrane. This rare form can begin in childhood.
  - id: gene-crb1
    title: CRB1
    summary: Leber congenital amaurosis type 8 and early retinitis pigmentosa.
    aliases: [LCA8, RP12]
    conditionIds: [retinitis-pigmentosa]
    inheritance: [autosomalRecessive]
    locus: 1q31.3
    body: Clues are a thick, poorly layered retina, nummular pigment, preserved para-arteriolar pigment epithelium and Coats-like exudation.
  - id: gene-crx
    title: CRX
    summary: Cone-rod dystrophy and dominant Leber congenital amaurosis.
    aliases: [CORD2]
    inheritance: [autosomalDominant]
    locus: 19q13.33
    body: Encodes a transcription factor needed for photoreceptor development. New variants are common, so the family history may be negative.
  - id: gene-cryaa
    title: CRYAA
    summary: Congenital cataract, sometimes with microcornea.
    aliases: [alpha-A crystallin]
    conditionIds: [congenital-cataract]
    inheritance: [autosomalDominant, autosomalRecessive]
    locus: 21q22.3
    body: Encodes a crystallin that also acts as a chaperone, keeping other lens proteins soluble.
  - id: gene-ctns
    title: CTNS
    summary: Cystinosis, with corneal crystals and photophobia.
    aliases: [cystinosin]
    inheritance: [autosomalRecessive]
    locus: 17p13.2
    body: Cystine is trapped in lysosomes. Oral cysteamine does not reach the cornea, which needs cysteamine drops.
  - id: gene-cyp1b1
    title: CYP1B1
    summary: Primary congenital glaucoma; some juvenile glaucoma and Peters anomaly.
    aliases: [GLC3A]
    conditionIds: [primary-congenital-glaucoma]
    inheritance: [autosomalRecessive]
    locus: 2p22.2
    body: The most common known cause of congenital glaucoma, especially where parents are related. Examine siblings early.
  - id: gene-cyp4v2
    title: CYP4V2
    summary: Bietti crystalline dystrophy.
    inheritance: [autosomalRecessive]
    locus: 4q35
    body: A disorder of fatty acid metabolism with glistening retinal crystals and chorioretinal atrophy, most common in East Asia.
  - id: gene-efemp1
    title: EFEMP1
    summary: Doyne honeycomb retinal dystrophy (malattia leventinese).
    aliases: [fibulin-3, dominant drusen]
    inheritance: [autosomalDominant]
    locus: 2p16.1
    body: One variant, R345W, causes radial macular and peripapillary drusen in early adulthood.
  - id: gene-elovl4
    title: ELOVL4
    summary: Dominant Stargardt-like macular dystrophy.
    aliases: [STGD3]
    conditionIds: [stargardt-disease]
    inheritance: [autosomalDominant]
    locus: 6q14.1
    body: Encodes an enzyme that makes very-long-chain fatty acids in photoreceptors.
  - id: gene-eys
    title: EYS
    summary: Retinitis pigmentosa without systemic features.
    aliases: [RP25]
    conditionIds: [retinitis-pigmentosa]
    inheritance: [autosomalRecessive]
    locus: 6q12
    body: One of the largest genes expressed in the eye, and the leading cause of retinitis pigmentosa in Japan.
  - id: gene-fbn1
    title: FBN1
    summary: Marfan syndrome, with lens subluxation that is classically superotemporal.
    aliases: [fibrillin-1, Marfan syndrome]
    conditionIds: [ectopia-lentis]
    inheritance: [autosomalDominant]
    locus: 15q21.1
    body: Encodes the main protein of the zonules. Unexplained ectopia lentis needs an echocardiogram for aortic root dilation.
  - id: gene-foxc1
    title: FOXC1
    summary: Axenfeld-Rieger syndrome type 3 and early-onset glaucoma.
    inheritance: [autosomalDominant]
    locus: 6p25.3
    body: Encodes a transcription factor of anterior segment development. Hearing loss and heart defects can accompany it.
  - id: gene-foxl2
    title: FOXL2
    summary: Blepharophimosis, ptosis and epicanthus inversus syndrome.
    aliases: [BPES]
    conditionIds: [ptosis]
    inheritance: [autosomalDominant]
    locus: 3q22.3
    body: Type I includes primary ovarian insufficiency, so affected girls need endocrine follow-up.
  - id: gene-frmd7
    title: FRMD7
    summary: Idiopathic infantile nystagmus.
    conditionIds: [nystagmus]
    inheritance: [xLinked]
    locus: Xq26.2
    body: Horizontal nystagmus starts in the first 6 months, with fairly good acuity. About half of female carriers are affected.
  - id: gene-fzd4
    title: FZD4
    summary: Familial exudative vitreoretinopathy.
    aliases: [frizzled-4]
    inheritance: [autosomalDominant]
    locus: 11q14.2
    body: Encodes the receptor for norrin. Relatives without symptoms may show avascular peripheral retina on wide-field angiography.
  - id: gene-galt
    title: GALT
    summary: Classic galactosemia, with an oil-droplet cataract.
    aliases: [galactosaemia]
    conditionIds: [congenital-cataract]
    inheritance: [autosomalRecessive]
    locus: 9p13.3
    body: Galactitol draws water into the lens. Removing galactose from the diet is lifesaving and can reverse an early cataract.
  - id: gene-gla
    title: GLA
    summary: Fabry disease, with cornea verticillata, spoke-like cataract and tortuous vessels.
    aliases: [alpha-galactosidase A]
    inheritance: [xLinked]
    locus: Xq22.1
    body: Corneal whorls appear in most affected males and heterozygous females. Diagnosis matters because kidney and heart disease are treatable.
  - id: gene-gnaq
    title: GNAQ
    summary: Uveal melanoma and nevi; Sturge-Weber syndrome.
    conditionIds: [uveal-melanoma, choroidal-nevus]
    inheritance: [somatic]
    locus: 9q21.2
    body: Activating Q209 variants, here or in GNA11, start most uveal melanomas. Mosaic R183Q causes Sturge-Weber syndrome. Neither is inherited.
  - id: gene-gpr143
    title: GPR143
    summary: Ocular albinism type 1 (Nettleship-Falls).
    aliases: [OA1]
    conditionIds: [nystagmus]
    inheritance: [xLinked]
    locus: Xp22.2
    body: Males have foveal hypoplasia and nystagmus with near-normal skin. Most carriers have a mud-splattered fundus.
  - id: gene-gucy2d
    title: GUCY2D
    summary: Leber congenital amaurosis type 1 (recessive) and cone-rod dystrophy (dominant).
    aliases: [LCA1]
    inheritance: [autosomalRecessive, autosomalDominant]
    locus: 17p13.1
    body: Encodes retinal guanylate cyclase. In the infantile form, vision is very poor although the retina looks nearly normal.
  - id: gene-kif21a
    title: KIF21A
    summary: Congenital fibrosis of the extraocular muscles type 1.
    aliases: [CFEOM1]
    conditionIds: [ptosis]
    inheritance: [autosomalDominant]
    locus: 12q12
    body: The superior division of the third nerve fails to develop, leaving bilateral ptosis, eyes fixed in downgaze and a chin-up posture.
  - id: gene-loxl1
    title: LOXL1
    summary: Susceptibility to pseudoexfoliation syndrome and glaucoma.
    conditionIds: [pseudoexfoliation-syndrome]
    inheritance: [complex]
    locus: 15q24.1
    body: Encodes an enzyme that cross-links elastin. Risk variants are also common in unaffected people, so testing is not useful.
  - id: gene-mt-nd1
    title: MT-ND1
    summary: Leber hereditary optic neuropathy, from m.3460G>A.
    aliases: [ND1, '3460']
    conditionIds: [leber-hereditary-optic-neuropathy]
    inheritance: [mitochondrial]
    locus: mtDNA
    body: Encodes a subunit of respiratory complex I. It is the least common of the three primary variants in most populations.
  - id: gene-mt-nd4
    title: MT-ND4
    summary: Leber hereditary optic neuropathy, from m.11778G>A.
    aliases: [ND4, '11778']
    conditionIds: [leber-hereditary-optic-neuropathy]
    inheritance: [mitochondrial]
    locus: mtDNA
    body: Causes about 70% of cases in northern Europe and has the lowest rate of spontaneous recovery.
  - id: gene-mt-nd6
    title: MT-ND6
    summary: Leber hereditary optic neuropathy, from m.14484T>C.
    aliases: [ND6, '14484']
    conditionIds: [leber-hereditary-optic-neuropathy]
    inheritance: [mitochondrial]
    locus: mtDNA
    body: Has the best chance of spontaneous recovery, and is the usual variant in French Canadians.
  - id: gene-myo7a
    title: MYO7A
    summary: Usher syndrome type 1B.
    aliases: [USH1B]
    conditionIds: [retinitis-pigmentosa]
    inheritance: [autosomalRecessive]
    locus: 11q13.5
    body: Profound congenital deafness and vestibular loss, with late walking, precede retinitis pigmentosa in childhood.
  - id: gene-myoc
    title: MYOC
    summary: Juvenile open-angle glaucoma, and 2 to 4% of adult open-angle glaucoma.
    aliases: [myocilin, TIGR, GLC1A]
    conditionIds: [primary-open-angle-glaucoma]
    inheritance: [autosomalDominant]
    locus: 1q24.3
    body: Misfolded myocilin accumulates in trabecular cells. Pressures are high and surgery is often needed.
  - id: gene-ndp
    title: NDP
    summary: Norrie disease and X-linked familial exudative vitreoretinopathy.
    aliases: [norrin]
    inheritance: [xLinked]
    locus: Xp11.3
    body: Boys with Norrie disease are born with dysplastic, detached retinas, and most later lose hearing.
  - id: gene-nf1
    title: NF1
    summary: 'Neurofibromatosis type 1: Lisch nodules, optic pathway glioma and plexiform neurofibroma.'
    aliases: [neurofibromin, von Recklinghausen disease]
    inheritance: [autosomalDominant]
    locus: 17q11.2
    body: A tumor suppressor that restrains RAS. About half of cases are new variants. Young children need regular vision checks for glioma.
  - id: gene-nf2
    title: NF2
    summary: 'NF2-related schwannomatosis: juvenile cataract, epiretinal membrane and optic nerve sheath meningioma.'
    aliases: [merlin, neurofibromatosis type 2]
    inheritance: [autosomalDominant]
    locus: 22q12.2
    body: Eye findings can precede the bilateral vestibular schwannomas.
  - id: gene-nr2e3
    title: NR2E3
    summary: Enhanced S-cone syndrome (Goldmann-Favre) and some retinitis pigmentosa.
    conditionIds: [retinitis-pigmentosa]
    inheritance: [autosomalRecessive, autosomalDominant]
    locus: 15q23
    body: Rod precursors become short-wavelength cones, giving night blindness, nummular pigment and macular schisis.
  - id: gene-nyx
    title: NYX
    summary: Complete congenital stationary night blindness, with high myopia.
    aliases: [nyctalopin, CSNB1]
    inheritance: [xLinked]
    locus: Xp11.4
    body: Signaling to ON bipolar cells fails, so the electroretinogram is electronegative.
  - id: gene-oat
    title: OAT
    summary: Gyrate atrophy of the choroid and retina.
    aliases: [ornithine aminotransferase]
    inheritance: [autosomalRecessive]
    locus: 10q26.13
    body: Plasma ornithine is 10 to 20 times normal. An arginine-restricted diet slows the disease, and a few patients respond to vitamin B6.
  - id: gene-oca2
    title: OCA2
    summary: Oculocutaneous albinism type 2.
    aliases: [P gene]
    conditionIds: [nystagmus]
    inheritance: [autosomalRecessive]
    locus: 15q12-q13.1
    body: The most common albinism in sub-Saharan Africa. Some pigment develops with age.
  - id: gene-opa1
    title: OPA1
    summary: Dominant optic atrophy (Kjer).
    aliases: [ADOA]
    inheritance: [autosomalDominant]
    locus: 3q29
    body: A nuclear gene for mitochondrial fusion. Slow, symmetric loss begins in childhood, with temporal pallor and often a blue-yellow defect.
  - id: gene-opn1lw
    title: OPN1LW
    summary: Protan color deficiency; with OPN1MW, blue cone monochromacy.
    aliases: [red opsin]
    conditionIds: [color-vision-deficiency]
    inheritance: [xLinked]
    locus: Xq28
    body: Encodes the long-wavelength cone opsin. Protan defects affect about 2% of men of European descent.
  - id: gene-opn1mw
    title: OPN1MW
    summary: Deutan color deficiency; with OPN1LW, blue cone monochromacy.
    aliases: [green opsin]
    conditionIds: [color-vision-deficiency]
    inheritance: [xLinked]
    locus: Xq28
    body: Encodes the medium-wavelength cone opsin. Deutan defects affect about 6% of men of European descent.
  - id: gene-optn
    title: OPTN
    summary: Familial normal-tension glaucoma.
    aliases: [optineurin, GLC1E]
    conditionIds: [normal-tension-glaucoma]
    inheritance: [autosomalDominant]
    locus: 10p13
    body: The E50K variant causes early, severe disease. Other variants cause amyotrophic lateral sclerosis.
  - id: gene-pax6
    title: PAX6
    summary: Aniridia; also Peters anomaly and isolated foveal hypoplasia.
    aliases: [WAGR]
    inheritance: [autosomalDominant]
    locus: 11p13
    body: A master regulator of eye development. A deletion that includes the neighboring WT1 causes WAGR syndrome, so a child with sporadic aniridia needs kidney ultrasound until it is excluded.
  - id: gene-pitx2
    title: PITX2
    summary: Axenfeld-Rieger syndrome type 1.
    aliases: [RIEG1]
    inheritance: [autosomalDominant]
    locus: 4q25
    body: Small or missing teeth and redundant umbilical skin accompany the anterior segment changes. Glaucoma checks are lifelong.
  - id: gene-prpf31
    title: PRPF31
    summary: Dominant retinitis pigmentosa with incomplete penetrance.
    aliases: [RP11]
    conditionIds: [retinitis-pigmentosa]
    inheritance: [autosomalDominant]
    locus: 19q13.42
    body: Encodes a splicing factor. Unaffected carriers make the disease appear to skip generations.
  - id: gene-prph2
    title: PRPH2
    summary: Pattern dystrophy, central areolar choroidal dystrophy and retinitis pigmentosa.
    aliases: [RDS, peripherin-2]
    conditionIds: [retinitis-pigmentosa]
    inheritance: [autosomalDominant]
    locus: 6p21.1
    body: Encodes a structural protein of outer segment disc rims. One variant can look different in each member of a family.
  - id: gene-rb1
    title: RB1
    summary: Retinoblastoma; in germline carriers also pineoblastoma, sarcoma and melanoma.
    conditionIds: [retinoblastoma]
    inheritance: [autosomalDominant, somatic]
    locus: 13q14.2
    body: Both copies must be lost in a retinal cell. Virtually all bilateral and about 15% of unilateral cases carry a germline variant, so offer testing to every patient.
  - id: gene-rho
    title: RHO
    summary: The most common cause of dominant retinitis pigmentosa; rarely, stationary night blindness.
    aliases: [RP4]
    conditionIds: [retinitis-pigmentosa]
    inheritance: [autosomalDominant]
    locus: 3q22.1
    body: Encodes rhodopsin. P23H is the most frequent variant in North America, and some variants cause sector disease.
  - id: gene-rpe65
    title: RPE65
    summary: Leber congenital amaurosis type 2 and early-onset retinitis pigmentosa.
    aliases: [LCA2, Luxturna, voretigene]
    conditionIds: [retinitis-pigmentosa]
    inheritance: [autosomalRecessive]
    locus: 1p31.3
    body: Encodes the isomerase of the visual cycle. Biallelic disease with viable retina can be treated with subretinal voretigene neparvovec.
  - id: gene-rpgr
    title: RPGR
    summary: Most X-linked retinitis pigmentosa; also cone-rod dystrophy.
    aliases: [RP3, ORF15]
    conditionIds: [retinitis-pigmentosa]
    inheritance: [xLinked]
    locus: Xp11.4
    body: Most variants lie in the repetitive ORF15 exon, which standard sequencing can miss. Carriers may show a golden tapetal reflex.
  - id: gene-rs1
    title: RS1
    summary: X-linked juvenile retinoschisis.
    aliases: [retinoschisin, XLRS]
    conditionIds: [retinoschisis]
    inheritance: [xLinked]
    locus: Xp22.13
    body: Boys have spoke-wheel foveal schisis and an electronegative electroretinogram. About half also have peripheral schisis.
  - id: gene-tcf4
    title: TCF4
    summary: Late-onset Fuchs endothelial corneal dystrophy.
    aliases: [CTG18.1]
    conditionIds: [fuchs-endothelial-dystrophy]
    inheritance: [autosomalDominant]
    locus: 18q21.2
    body: An intronic CTG repeat expansion, with incomplete penetrance, is found in about three quarters of patients of European descent.
  - id: gene-tgfbi
    title: TGFBI
    summary: Granular, lattice, Reis-Bücklers and Thiel-Behnke corneal dystrophies.
    aliases: [BIGH3, keratoepithelin]
    conditionIds: [stromal-corneal-dystrophies]
    inheritance: [autosomalDominant]
    locus: 5q31.1
    body: Most variants alter arginine 124 or 555. Laser refractive surgery can accelerate the deposits.
  - id: gene-timp3
    title: TIMP3
    summary: Sorsby fundus dystrophy.
    inheritance: [autosomalDominant]
    locus: 22q12.3
    body: Bruch membrane thickens, causing night blindness and then bilateral choroidal neovascularization from about the fourth decade.
  - id: gene-tyr
    title: TYR
    summary: Oculocutaneous albinism type 1.
    aliases: [tyrosinase, OCA1]
    conditionIds: [nystagmus]
    inheritance: [autosomalRecessive]
    locus: 11q14.3
    body: Encodes the rate-limiting enzyme of melanin synthesis. Type 1A makes no pigment, and type 1B some.
  - id: gene-ush2a
    title: USH2A
    summary: Usher syndrome type 2A and retinitis pigmentosa without hearing loss.
    aliases: [usherin]
    conditionIds: [retinitis-pigmentosa]
    inheritance: [autosomalRecessive]
    locus: 1q41
    body: In the syndrome, congenital hearing loss is moderate to severe, balance is normal, and night blindness starts in adolescence or later.
  - id: gene-vhl
    title: VHL
    summary: Von Hippel-Lindau disease, with retinal hemangioblastomas.
    aliases: [von Hippel-Lindau]
    inheritance: [autosomalDominant]
    locus: 3p25.3
    body: Carriers need dilated examinations at least yearly from infancy, and surveillance for renal carcinoma, pheochromocytoma and central nervous system tumors.
  - id: gene-wfs1
    title: WFS1
    summary: 'Wolfram syndrome: optic atrophy with diabetes mellitus, diabetes insipidus and deafness.'
    aliases: [wolframin]
    inheritance: [autosomalRecessive]
    locus: 4p16.1
    body: Suspect it when a child with insulin-dependent diabetes develops optic atrophy.
  - id: gene-zeb1
    title: ZEB1
    summary: Posterior polymorphous corneal dystrophy type 3.
    aliases: [PPCD3, TCF8]
    inheritance: [autosomalDominant]
    locus: 10p11.22
    body: The endothelium behaves like epithelium, forming vesicles and bands. Corneas are often steep.
