/** Words that change nothing about what is asked. Any word that could does not belong here. */
export const FILLER_WORDS = `
  i my me the a an is are am be do does have has to of in on at for with and but so if as by from
  about into onto up out this there here we us our you your mine myself yourself s t d m x one ones
  can could would may might must let lets get got gotten go make made take took taken put keep kept
  use see saw seen look know knew think thought feel felt want like try say said ask find found come
  came seem check wonder guess remember recall reckon believe notice hear heard wish hope start
  began begin manage achieve hit reach perform rack clock cover crank knock turn bring leave stand
  sit pull please pls plz just actually really honestly basically literally exactly roughly
  approximately approx around quite pretty very super kinda sorta kind sort bit little lot lots some
  any all each every both either other such own even still already yet again anyway anyways always
  often sometimes maybe perhaps probably possibly definitely finally simply mostly mainly especially
  specifically particularly seriously totally absolutely almost nearly though although since
  while during within through throughout across along between until till whether where whereabouts
  who whole entire full thing things stuff something way time moment point part question quick
  quickly curious interested info information data figure idea sense answer thoughts opinion ok okay
  oh ah um uh hmm hm huh ugh meh lol haha omg wtf tbh btw idk fyi damn hell heck bloody freaking
  fucking shit man mate dude bro buddy coach rung app well right alright yeah no nope wait real
  actual exact specific particular single big huge long short hard easy solid proper able forever
  ages awhile anymore suddenly constantly somehow anywhere somewhere home far much many type version
  name call called show shown says telling giving given getting making doing using looking thinking
  wondering trying feeling going gone being having status situation state performance wise general
  rough ballpark grand only together plus per ago accurate admit apparently appear assume aware
  become became brief briefly care certain certainly chance clarify clear clearly clue confirm
  confuse consider crazy describe discuss display doubt earth entry eventually example expect
  explanation fact fairly feedback frankly fully gave genuinely glad gradually happy honest
  hopefully ideal ideally imagine important indeed involve insight item keen kindly large later life
  main mention mind necessarily obviously odd pattern picture plenty precisely prefer presumably
  provide purely rather read recent relatively reply request require ridiculous sadly safely serious
  significant significantly silly simple slightly slowly small somewhat sooner speak steadily
  strange stupid suppose surely surprise talk told toward towards tried true truly truth
  unfortunately useless value view weird whatever whenever word worthwhile annoying frustrating
  frustrated curiosity chart graph diary lifter journey mad insane dumb jeez gosh god wow yay yikes
  lmao ngl imo pal boss sir cheers dear hey guys hang exciting excited itching dying desperate
  lately nowadays properly previously originally initially now early percent percentage log logs
  logged grab throw threw smash crush nail banked accumulate pump push moved lifted note fit
  officially technically legit tad touch area department front score sheet plain english layman
  terms summary down first second she he her his him their behind stop quit contribute prepare
  middle common latest agree overhead nothing new past bar beginner completely job did was were had
  went done been happened because back top gym
`;

export const FILLER_PHRASES = `
  bang/knock out, hold up, pull off, rack/end up, get through, at first, at least, at all,
  by the way, out of, a bit, as of, in terms of, when it comes to, carry on, carry over, clean up,
  so much, so long, a while, no idea, not sure, not know, not remember, or not, or what,
  or something, or so, or anything, not get it, thank god, you know, add up to, come to, look at,
  to be honest, be honest, break a/any/my, turn up, work wise, or no, no wait, at work, after work,
  up to, hit me with, go to, can not tell/remember/recall, do not get it/why, do not understand,
  so far so good, have to, show up, different/another/other thing/question/topic, one more thing,
  did i set, get up to
`;
