/**
 * By language: a full word, then the ways in which signs and riders shorten
 * it, as `foldWords` spells them. A rider's language is no guide to a feed's,
 * so all apply everywhere.
 */
export const ABBREVIATIONS: Record<string, readonly string[]> = {
  en: [
    ...['north, n', 'south, s', 'east, e', 'west, w'],
    ...['northeast, ne', 'northwest, nw', 'southeast, se', 'southwest, sw'],
    ...['street, st, str', 'streets, sts', 'avenue, av, ave', 'avenues, avs'],
    ...['road, rd', 'boulevard, blvd, bl, blv', 'drive, dr', 'lane, ln'],
    ...['place, pl', 'plaza, plz', 'square, sq', 'court, ct', 'circle, cir'],
    ...['terrace, ter, terr', 'crescent, cres, cr', 'broadway, bway, bwy'],
    ...['parkway, pkwy, pky', 'highway, hwy', 'freeway, fwy', 'bridge, br'],
    ...['expressway, expy, expwy', 'turnpike, tpke, tpk', 'route, rte, rt'],
    ...['station, stn, sta', 'terminal, term', 'junction, jct', 'yards, yds'],
    ...['center, centre, ctr, cntr', 'crossing, xing', 'airport, arpt'],
    ...['park, pk', 'gardens, gdns', 'heights, hts', 'beach, bch'],
    ...['mount, mt', 'fort, ft', 'point, pt', 'island, isl', 'village, vlg'],
    ...['saint, st', 'doctor, dr', 'junior, jr', 'washington, wash'],
    ...['university, univ', 'college, coll', 'school, sch', 'hospital, hosp'],
    ...['building, bldg', 'market, mkt', 'international, intl'],
  ],
  fr: [
    ...['saint, st', 'sainte, ste', 'notre dame, nd', 'docteur, dr'],
    ...['general, gal, gen', 'marechal, mal', 'president, pdt', 'rue, r'],
    ...['avenue, av, ave', 'boulevard, bd, bld, boul', 'place, pl'],
    ...['route, rte', 'chemin, ch, che', 'allee, all', 'impasse, imp'],
    ...['faubourg, fg, fbg', 'rond point, rd pt, rpt', 'porte, pte'],
    ...['pont, pt', 'mont, mt', 'grand, gd', 'grande, gde', 'centre, ctre'],
    ...['commercial, cial', 'hopital, hop', 'universite, univ'],
    ...['residence, res', 'zone industrielle, zi'],
  ],
  de: [
    ...['strasse, str', 'platz, pl', 'gasse, g', 'brucke, br', 'sankt, st'],
    ...['bahnhof, bf, bhf', 'hauptbahnhof, haupt bahnhof, hbf'],
    ...['krankenhaus, kh, krhs', 'friedhof, friedh', 'universitat, uni'],
    ...['abzweig, abzw', 'siedlung, siedl', 'doktor, dr', 'professor, prof'],
  ],
  es: [
    ...['avenida, av, avda, avd', 'calle, c, cl', 'carrera, cra, kr'],
    ...['calzada, calz', 'carretera, ctra, carr', 'bulevar, blvd, blvr'],
    ...['plaza, pl, pza, plza', 'paseo, po, pso', 'glorieta, gta'],
    ...['estacion, est', 'colonia, col', 'ciudad, cd', 'puerta, pta'],
    ...['norte, nte', 'oriente, ote', 'poniente, pte', 'puente, pte'],
    ...['san, s', 'santa, sta', 'santo, sto', 'nuestra, ntra', 'senora, sra'],
    ...['general, gral', 'doctor, dr', 'universidad, univ'],
  ],
  pt: [
    ...['rua, r', 'avenida, av', 'praca, pca, pc', 'travessa, tv, trav'],
    ...['estrada, estr, est', 'rodovia, rod', 'alameda, al', 'largo, lg, lgo'],
    ...['estacao, est', 'jardim, jd', 'parque, pq', 'vila, vl', 'sao, s'],
    ...['santa, sta', 'santo, sto', 'nossa, nsa, n', 'senhora, sra'],
    ...['doutor, dr', 'professor, prof', 'padre, pe', 'presidente, pres'],
    ...['coronel, cel', 'general, gen, gal', 'marechal, mal'],
    ...['engenheiro, eng'],
  ],
};

/** What riders type for the `&`, `@` or `/` of a corner. */
export const CONJUNCTIONS = ['and', 'at', 'et', 'und', 'y', 'e'];
