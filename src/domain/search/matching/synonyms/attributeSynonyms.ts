export const ATTRIBUTE_SYNONYMS = `
detský, deti, kids, child, children
dámsky, women, ladies
pánsky, =mens
dievčenský, dívčí, girls
chlapčenský, chlapecký, boys
horský, mountain
elektrický, electric
akumulátorový, =aku
herný, gaming
bezdrôtový, bezdrátový, wireless
kancelársky, office
jedálenský, jídelní, dining
záhradný, garden
rohový, corner
zimný, winter
letný, summer
svadobný, svatební, wedding
drevený, wooden
kožený, leather
kovový, metal
čierny, černý, black
biely, bílý, =white
šedý, sivý, =grey, =gray
červený, =red
modrý, =blue
zelený, green
žltý, žlutý, yellow
hnedý, brown
ružový, pink
2, =II
3, =III
4, =IV
6, =VI
7, =VII
8, =VIII
`;
