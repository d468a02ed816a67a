"""Invented rows in the format of the Base Adresse Nationale."""

HEADER = "id;numero;rep;nom_voie;code_postal;code_insee;nom_commune;lon;lat"
ROWS = [
    "a;10;;Rue de la Roquette;75011;75111;Paris 11e Arrondissement;2.3701;48.8531",
    "a;12;;Rue de la Roquette;75011;75111;Paris 11e Arrondissement;2.3702;48.8532",
    "b;12;b;Rue de la Roquette;75011;75111;Paris 11e Arrondissement;2.3703;48.8533",
    "c;15;;Rue de la Roquette;75011;75111;Paris 11e Arrondissement;2.3704;48.8534",
    "d;12;;Cité de la Roquette;75011;75111;Paris 11e Arrondissement;2.3741;48.8551",
    "e;3;;Rue Victor Gelez;75011;75111;Paris 11e Arrondissement;2.3831;48.8651",
    "f;27;;Boulevard Saint-Martin;75003;75103;Paris 3e Arrondissement;2.3581;48.8681",
    "g;10;;Rue du Quatre-Septembre;75002;75102;Paris 2e Arrondissement;2.3371;48.8691",
    "h;72;;Avenue du Général Michel Bizot;75012;75112;Paris 12e Arrondissement;2.4041;48.8391",
    "i;8;;Rue de Rennes;75006;75106;Paris 6e Arrondissement;2.3321;48.8531",
    "j;1;;Grande Rue;01400;01093;Châtillon-sur-Chalaronne;4.9571;46.1191",
    "k;1;;Grande Rue;01400;01272;Neuville-les-Dames;5.0031;46.1621",
]


def write_address_file(path, rows=ROWS):
    path.write_text("\n".join([HEADER, *rows]) + "\n", encoding="utf-8")
    return path
