/** Everyday words of three to eight lower-case letters. A duplicate would bias the draw. */
export const PASSPHRASE_WORDS: readonly string[] = `
acorn acre actor adder admiral agent airport alarm album alcove alley almond alpaca alpine amber
anchor angel angle ankle answer antler anvil apple apricot apron arcade arch archer arena armchair
arrow artist ash aspen athlete atlas atom attic auburn audio author autumn avenue avocado award
axle baboon backpack bacon badge badger bagel bagpipe baker balcony ballad ballet balloon bamboo
banana bandage banjo banner banquet barber barge barley barn barrel basil basin basket bathtub
baton battery bazaar beacon bead beagle beaker beam bean beard beaver bedroom beech beehive beetle
beetroot bell belt bench beret bicycle binder birch bird biscuit bishop bison blanket blazer
blender blimp blink blizzard block bloom blossom blouse bluebell boat bobbin boiler bolt bonfire
bonnet bonus book boot border bottle boulder bounce bouquet bowl box bracelet bracket bramble
branch brass brave breeze brick bridge bright brisk broccoli bronze brook broom brother brown
brunch brush bubble bucket buckle budgie buffalo buffet bugle builder bulb bulldog bumper bundle
bungalow bunny bunting burger burrow bush butler butter button buzzard cabbage cabin cable cactus
cadet cake calendar calf calm camel camera camper campus canal canary candle canoe canopy canteen
canvas canyon cape captain caramel caravan card cardigan cargo carnival carpet carriage carrot
cart carton cartoon cashew castle cattle cave cavern cedar celery cello cement chain chair chalet
chalk champion channel chapel chapter charcoal chariot charm chart cheddar cheek cheerful cheese
cheetah chef chemist cherry chess chestnut chicken chief chime chimney chin chisel chive chorus
chowder chuckle chutney cider cinema cinnamon circle circus citrus city clam clarinet classic clay
clever cliff climate climb clinic cloak clock cloth cloud clover clown club coach coal coast coat
cobalt cobble cobra cobweb cocoa coconut coffee coin collar college column comb comedy comet
comfort comic compass compost concert condor cone conifer conker contest cookie copper coral cork
corn corner cornet cosmic costume cottage cotton couch country county coupon cousin cove cowboy
crab cracker cradle craft crane crate crater crayon cream crescent crest crew cricket crimson
crisp crocus crop crossing crow crowd crown cruise crumble crumpet crust crystal cube cuckoo
cucumber cupboard cupcake curlew curly curry curtain curve cushion custard cutlery cycle cygnet
daffodil dairy daisy damson dance dapper dart dawn daylight dazzle decade deck delta denim dentist
depot desk detail diagram dial diamond diary dice diesel digger dimple dinghy dingo dinner
dinosaur diploma dish ditch diver dock doctor dodo doll dolphin dome domino donkey doodle door
dormouse double dove dozen dragon drama drawing dream dress drift drill drink driver drizzle drum
duck duckling duet dumpling dune dusk duster duvet dynamo eager eagle early earth easel east echo
eclipse edge editor eel effort eggcup elastic elbow elder electric elephant elf elk elm ember
emblem emerald empire emu enamel energy engine entry envelope episode equal equator errand escape
essay estate estuary evening event exam exit expert explore express eyebrow fable fabric factory
falcon family famous fancy fanfare farm farmer fashion feast feather fence fennel fern ferret
ferry festival fiddle field fiesta fig figure film finch finger firefly firework fish flag flame
flamingo flannel flapjack flash flask fleece fleet flight flint flipper float flock floor florist
fluffy flute foam foggy foil folder football footpath forest forge fork fortress fortune fossil
fountain fox foxglove fragrant frame freckle freezer fresh fridge friend fringe fritter frog frost
frozen fruit fudge fuel funfair funnel funny furnace future gadget galaxy gale galleon gallery
gallon gallop game gander gannet garage garden garland garlic garnet gateway gazebo gazelle gear
gecko gem genius gentle gerbil giant gibbon gift giggle ginger giraffe glacier glad glade glass
glen glider glimmer glitter globe glossy glove glow glue gnome goal goat goblet goblin goggles
golden goldfish golf gondola gong goose gorge gorilla gorse gown grain grammar grand granite
granola grape graph grass gravel gravity gravy green griddle grill grin grocer grotto ground
grouse grove guard guava guest guide guitar gulf gull gust gutter habit haddock haggis halibut
hallway halo hamlet hammer hammock hamper hamster handbag handle happy harmony harness harp
harvest hatch haven hawk hawthorn haystack hazel headland health heater heather hedge hedgehog
helmet helper herald herb hero heron herring hexagon hiccup hidden highland hiker hillside hinge
hippo history hobby hockey holiday hollow holly homework honest honey hood hoof hook hoop horizon
horn hornet horse hosepipe hotel hound house hover humble humbug hundred hurdle husky hut hyena
iceberg icicle icing icon idea igloo iguana image inch index indigo indoor infant inkwell inlet
insect instant invent iris iron island item ivory ivy jackal jackdaw jacket jackpot jade jaguar
jam jar jasmine javelin jazz jeans jelly jersey jester jetty jewel jigsaw jingle jockey jogger
joiner joke jolly journal journey joyful jubilee judge judo jug juggler juice jukebox jumbo jumper
junction jungle junior juniper jury kale kangaroo karate kayak kebab keen keeper kelp kennel
kestrel ketchup kettle keyboard keyhole kidney kiln kilt kimono kind kingdom kiosk kipper kitchen
kite kitten kiwi knee knuckle koala label lace ladder ladle ladybird lagoon lake lamb lamp
landmark lane language lantern laptop larch larder large lark laser lasso latch laugh launch
laundry laurel lava lavender lawn layer leader leaf leaflet leap leather ledge legend leisure
lemon lemonade lemur lens lentil leopard lesson letter lettuce level lever library lifeboat lilac
lily lime limerick limpet linen linnet lion liquid list little lively lizard llama loaf lobby
lobster local locker locket lodge loft logic lollipop loom loop lorry lotion lotus lounge loyal
lucky luggage lullaby lunar lunch lupin lyric macaroni macaw machine mackerel magenta magic magnet
magnolia magpie mallard mallet mammoth mandolin mango mansion mantle manual maple marathon marble
margin marigold marina market maroon marrow marsh marzipan mascot mask mason mast match mattress
maypole meadow medley meerkat mellow melody melon member memory menu merchant mermaid merry
message meteor method midday middle midnight mighty mild milk miller mimic mineral minnow mint
minute miracle mirror misty mitten mixture moat model modern modest mole moment monarch mongoose
monkey monsoon month monument moon moped morning mosaic moss moth motor mountain mouse muddy
muesli muffin mug mulberry mule mural museum mushroom music mustard mutton mystery napkin narrow
nation nature navy neat nebula necklace nectar needle neon nephew nest netball nettle network newt
nibble nickel niece nimble noble noodle noon normal north nostril notebook notice novel nozzle
nugget number nurse nutmeg nutshell nylon oak oasis oatcake oatmeal object oblong oboe ocean
octagon octave octopus office oilcan olive onion opal opera option orange orbit orchard orchid
organ origami ornament osprey ostrich otter ounce outdoor outfit outline outpost oval oven
overcoat owl oxygen oyster packet paddle paddock padlock page pageant pagoda paint palace palm
pancake panda panel pansy panther pantry papaya paper paprika parade parasol parcel parent park
parrot parsley parsnip partner party passage passport pasta pastel pastry pasture patch pathway
patio pattern pavement pavilion peach peacock peanut pearl pebble pecan pelican pencil pendant
penguin pennant penny pepper perch perfume person petal petrol pewter pheasant phoenix photo piano
piccolo pickle picnic picture pigeon piglet pike pilchard pilgrim pillar pillow pilot pine pink
pioneer piper pirate pitch pixel pizza planet plank plant plaster plastic plate platform platypus
player plaza plenty plover plumber pocket podium poem polar polish polite polka pollen polo poncho
pond pony poodle pool popcorn poplar poppy porch porpoise porridge porter portrait postbox
postcard poster potato potion pottery pouch powder prairie prawn present pretzel primrose prince
printer prism prize project promise proud proverb prune pudding puddle puffin pulley puma pumpkin
punnet pupil puppet puppy purple purse puzzle pyramid python quail quaint quarry quarter quartz
queen quest quiche quick quiet quill quilt quince quiver quiz quote rabbit raccoon radar radiator
radio radish raffle raft railway rainbow raincoat raisin rake rally rambler ramp ranch ranger
rapid rascal rattle raven ravine razor reader ready recipe record reef referee regatta region
reindeer relay relish remedy reptile rescue resort reward rhino rhubarb ribbon rice riddle ridge
ringlet rink ripple risotto river roadside roast robin robot rocket rodeo roller rooftop rook
rooster rope rosemary rosette round rover rowan royal ruby rucksack rudder rugby ruler runner
runway rural russet rustic saddle safari saffron saga sage sailor salad salmon salon salsa salt
salute samba sample sandal sandwich sapling sapphire sardine satchel satin saucepan saucer sauna
sausage scallop scarf scarlet scenery school science scissors scone scoop scooter scout screen
scribble scroll seabed seagull seahorse seal seaside season seaweed second seedling seesaw
sentence sequin sesame shadow shallot shampoo shamrock shark shawl shed sheep shelf shell shelter
shepherd sherbet sheriff shield shingle shiny ship shirt shoelace shop shoulder shovel shower
shrew shrimp shrub shutter shuttle signal silent silk silver simple singer sister skate sketch
skipper skittle skylark skyline slate sledge sleepy sleeve slipper slogan slope sloth smile smooth
snack snail sneeze snooker snorkel snowdrop snowman snug soap sock sofa solar soldier sonnet
sorbet soup south spade spaniel spanner sparkle sparrow spatula speaker speech sphere spice spider
spinach spindle spiral spire splash sponge spoon sport spring sprinkle sprout spruce square squash
squid squirrel stable stadium stage stamp stanza stapler starfish starling station statue steady
steam steeple stencil stereo stew sticker stirrup stitch stoat stone stool stork storm stove straw
stream street stripe strong student studio sturdy subway sugar suitcase sultana summer summit
sunbeam sundial sunny sunrise sunset supper surfer surprise swallow swamp swan sweater swift
swimmer swing sycamore syrup system table tablet tackle tadpole tailor talent tandem tangle tango
tankard tanker tapestry target tartan tassel tavern taxi teacher teacup teal teapot teaspoon teddy
tempest temple tempo tennis tent terrace terrier textile thatch theory thicket thimble thistle
thorn thousand thread thrush thumb thunder ticket tidal tidy tiger tile timber tinsel tiny tiptoe
tissue title toad toast toaster toboggan toddler toffee token tomato tonic toolbox topaz topic
torch tornado tortoise toucan tourist towel tower town towpath tractor traffic trailer train tram
trapeze travel trawler tray treacle treasure treetop trellis triangle tribute trifle trilogy
trinket trio tripod triumph trolley trombone trophy tropical trousers trout trowel truck truffle
trumpet trunk tuba tugboat tulip tumble tuna tundra tunic tunnel turbine turkey turnip turret
turtle tusk tutor tuxedo tweed twig twilight twin twinkle typhoon ukulele umbrella umpire uncle
unicorn uniform union unique universe upbeat uphill upland upright upstairs urban urchin useful
usher utensil vacuum valiant valley valve vanilla vase velvet venture venue veranda verb verse
vessel vest viaduct vicar victory video viking villa village vine vinegar vintage vinyl viola
violet violin visitor visor vitamin vivid vocal voice volcano vole volley volume voucher vowel
voyage vulture wafer waffle wagon wagtail waiter walker wallaby wallet walnut walrus waltz wand
warbler wardrobe warm warren wasp watch water wave wealth weasel weaver website wedding wedge
weekend welcome west wetland wharf wheat wheel whisker whisper whistle wicker wicket widget
wildlife willow windmill window winner winter wisdom wishbone witty wizard wolf wombat wonder
woodland wool workshop world worm wreath wren wrist writer yacht yak yard yarn yawn yearly yeast
yellow yodel yoga young youth zebra zenith zero zest zigzag zinc zipper zodiac zone zoom
`
  .trim()
  .split(/\s+/);
