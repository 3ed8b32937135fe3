import badger from '@/assets/profile-icons/badger.png';
import bat from '@/assets/profile-icons/bat.png';
import bear from '@/assets/profile-icons/bear.png';
import beaver from '@/assets/profile-icons/beaver.png';
import blossom from '@/assets/profile-icons/blossom.png';
import blowfish from '@/assets/profile-icons/blowfish.png';
import brownMushroom from '@/assets/profile-icons/brown-mushroom.png';
import butterfly from '@/assets/profile-icons/butterfly.png';
import cactus from '@/assets/profile-icons/cactus.png';
import camel from '@/assets/profile-icons/camel.png';
import catFace from '@/assets/profile-icons/cat-face.png';
import cherryBlossom from '@/assets/profile-icons/cherry-blossom.png';
import chipmunk from '@/assets/profile-icons/chipmunk.png';
import cowFace from '@/assets/profile-icons/cow-face.png';
import crab from '@/assets/profile-icons/crab.png';
import crocodile from '@/assets/profile-icons/crocodile.png';
import deciduousTree from '@/assets/profile-icons/deciduous-tree.png';
import deer from '@/assets/profile-icons/deer.png';
import dodo from '@/assets/profile-icons/dodo.png';
import dogFace from '@/assets/profile-icons/dog-face.png';
import dolphin from '@/assets/profile-icons/dolphin.png';
import duck from '@/assets/profile-icons/duck.png';
import eagle from '@/assets/profile-icons/eagle.png';
import elephant from '@/assets/profile-icons/elephant.png';
import evergreenTree from '@/assets/profile-icons/evergreen-tree.png';
import ewe from '@/assets/profile-icons/ewe.png';
import flamingo from '@/assets/profile-icons/flamingo.png';
import fourLeafClover from '@/assets/profile-icons/four-leaf-clover.png';
import fox from '@/assets/profile-icons/fox.png';
import frog from '@/assets/profile-icons/frog.png';
import frontFacingBabyChick from '@/assets/profile-icons/front-facing-baby-chick.png';
import giraffe from '@/assets/profile-icons/giraffe.png';
import gorilla from '@/assets/profile-icons/gorilla.png';
import hamster from '@/assets/profile-icons/hamster.png';
import hedgehog from '@/assets/profile-icons/hedgehog.png';
import herb from '@/assets/profile-icons/herb.png';
import hibiscus from '@/assets/profile-icons/hibiscus.png';
import hippopotamus from '@/assets/profile-icons/hippopotamus.png';
import honeybee from '@/assets/profile-icons/honeybee.png';
import horseFace from '@/assets/profile-icons/horse-face.png';
import hyacinth from '@/assets/profile-icons/hyacinth.png';
import jellyfish from '@/assets/profile-icons/jellyfish.png';
import kangaroo from '@/assets/profile-icons/kangaroo.png';
import koala from '@/assets/profile-icons/koala.png';
import ladyBeetle from '@/assets/profile-icons/lady-beetle.png';
import lion from '@/assets/profile-icons/lion.png';
import lizard from '@/assets/profile-icons/lizard.png';
import llama from '@/assets/profile-icons/llama.png';
import lobster from '@/assets/profile-icons/lobster.png';
import lotus from '@/assets/profile-icons/lotus.png';
import mapleLeaf from '@/assets/profile-icons/maple-leaf.png';
import monkeyFace from '@/assets/profile-icons/monkey-face.png';
import moose from '@/assets/profile-icons/moose.png';
import mouseFace from '@/assets/profile-icons/mouse-face.png';
import mushroom from '@/assets/profile-icons/mushroom.png';
import octopus from '@/assets/profile-icons/octopus.png';
import otter from '@/assets/profile-icons/otter.png';
import owl from '@/assets/profile-icons/owl.png';
import palmTree from '@/assets/profile-icons/palm-tree.png';
import panda from '@/assets/profile-icons/panda.png';
import parrot from '@/assets/profile-icons/parrot.png';
import peacock from '@/assets/profile-icons/peacock.png';
import penguin from '@/assets/profile-icons/penguin.png';
import pigFace from '@/assets/profile-icons/pig-face.png';
import polarBear from '@/assets/profile-icons/polar-bear.png';
import pottedPlant from '@/assets/profile-icons/potted-plant.png';
import rabbitFace from '@/assets/profile-icons/rabbit-face.png';
import raccoon from '@/assets/profile-icons/raccoon.png';
import rhinoceros from '@/assets/profile-icons/rhinoceros.png';
import rooster from '@/assets/profile-icons/rooster.png';
import rose from '@/assets/profile-icons/rose.png';
import sauropod from '@/assets/profile-icons/sauropod.png';
import seal from '@/assets/profile-icons/seal.png';
import seedling from '@/assets/profile-icons/seedling.png';
import shark from '@/assets/profile-icons/shark.png';
import sheafOfRice from '@/assets/profile-icons/sheaf-of-rice.png';
import skunk from '@/assets/profile-icons/skunk.png';
import sloth from '@/assets/profile-icons/sloth.png';
import snail from '@/assets/profile-icons/snail.png';
import snake from '@/assets/profile-icons/snake.png';
import spoutingWhale from '@/assets/profile-icons/spouting-whale.png';
import sunflower from '@/assets/profile-icons/sunflower.png';
import swan from '@/assets/profile-icons/swan.png';
import tRex from '@/assets/profile-icons/t-rex.png';
import tigerFace from '@/assets/profile-icons/tiger-face.png';
import tropicalFish from '@/assets/profile-icons/tropical-fish.png';
import tulip from '@/assets/profile-icons/tulip.png';
import turtle from '@/assets/profile-icons/turtle.png';
import wolf from '@/assets/profile-icons/wolf.png';
import zebra from '@/assets/profile-icons/zebra.png';

/** The index is the stored `iconId`, so the order never changes. */
export const PROFILE_ICONS: readonly { label: string; image: number }[] = [
    { label: 'Fox', image: fox },
    { label: 'Cat', image: catFace },
    { label: 'Dog', image: dogFace },
    { label: 'Bear', image: bear },
    { label: 'Panda', image: panda },
    { label: 'Koala', image: koala },
    { label: 'Tiger', image: tigerFace },
    { label: 'Lion', image: lion },
    { label: 'Frog', image: frog },
    { label: 'Rabbit', image: rabbitFace },
    { label: 'Hedgehog', image: hedgehog },
    { label: 'Otter', image: otter },
    { label: 'Owl', image: owl },
    { label: 'Penguin', image: penguin },
    { label: 'Flamingo', image: flamingo },
    { label: 'Turtle', image: turtle },
    { label: 'Octopus', image: octopus },
    { label: 'Whale', image: spoutingWhale },
    { label: 'Butterfly', image: butterfly },
    { label: 'Honeybee', image: honeybee },
    { label: 'Cactus', image: cactus },
    { label: 'Sunflower', image: sunflower },
    { label: 'Tulip', image: tulip },
    { label: 'Mushroom', image: mushroom },
    { label: 'Brown mushroom', image: brownMushroom },
    { label: 'Evergreen tree', image: evergreenTree },
    { label: 'Maple leaf', image: mapleLeaf },
    { label: 'Lotus', image: lotus },
    { label: 'Crab', image: crab },
    { label: 'Snail', image: snail },
    { label: 'Cow', image: cowFace },
    { label: 'Pig', image: pigFace },
    { label: 'Monkey', image: monkeyFace },
    { label: 'Hamster', image: hamster },
    { label: 'Mouse', image: mouseFace },
    { label: 'Wolf', image: wolf },
    { label: 'Raccoon', image: raccoon },
    { label: 'Polar bear', image: polarBear },
    { label: 'Horse', image: horseFace },
    { label: 'Zebra', image: zebra },
    { label: 'Giraffe', image: giraffe },
    { label: 'Deer', image: deer },
    { label: 'Moose', image: moose },
    { label: 'Elephant', image: elephant },
    { label: 'Rhinoceros', image: rhinoceros },
    { label: 'Hippopotamus', image: hippopotamus },
    { label: 'Gorilla', image: gorilla },
    { label: 'Sloth', image: sloth },
    { label: 'Beaver', image: beaver },
    { label: 'Badger', image: badger },
    { label: 'Chipmunk', image: chipmunk },
    { label: 'Skunk', image: skunk },
    { label: 'Kangaroo', image: kangaroo },
    { label: 'Llama', image: llama },
    { label: 'Sheep', image: ewe },
    { label: 'Camel', image: camel },
    { label: 'Bat', image: bat },
    { label: 'Parrot', image: parrot },
    { label: 'Peacock', image: peacock },
    { label: 'Swan', image: swan },
    { label: 'Duck', image: duck },
    { label: 'Eagle', image: eagle },
    { label: 'Rooster', image: rooster },
    { label: 'Chick', image: frontFacingBabyChick },
    { label: 'Dodo', image: dodo },
    { label: 'Crocodile', image: crocodile },
    { label: 'Lizard', image: lizard },
    { label: 'Snake', image: snake },
    { label: 'T-Rex', image: tRex },
    { label: 'Sauropod', image: sauropod },
    { label: 'Dolphin', image: dolphin },
    { label: 'Seal', image: seal },
    { label: 'Shark', image: shark },
    { label: 'Tropical fish', image: tropicalFish },
    { label: 'Blowfish', image: blowfish },
    { label: 'Jellyfish', image: jellyfish },
    { label: 'Lobster', image: lobster },
    { label: 'Ladybug', image: ladyBeetle },
    { label: 'Deciduous tree', image: deciduousTree },
    { label: 'Palm tree', image: palmTree },
    { label: 'Seedling', image: seedling },
    { label: 'Herb', image: herb },
    { label: 'Four leaf clover', image: fourLeafClover },
    { label: 'Potted plant', image: pottedPlant },
    { label: 'Sheaf of rice', image: sheafOfRice },
    { label: 'Rose', image: rose },
    { label: 'Hibiscus', image: hibiscus },
    { label: 'Cherry blossom', image: cherryBlossom },
    { label: 'Blossom', image: blossom },
    { label: 'Hyacinth', image: hyacinth },
];
