import type { DemoActions } from "./actions";

export const WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"] as const;

/** The weeks of `listDemoWeeks` before the current one. */
export const PAST_WEEK_COUNT = 5;

type DemoEvent = [weekday: (typeof WEEKDAYS)[number], time: string, run: () => Promise<unknown>];

const GOALS = {
  cycle: { title: "Cycle", emoji: "🚲", weeklyTarget: 2, lengthWeeks: 4 },
  walk: { title: "Morning walk", emoji: "🌄", weeklyTarget: 3, lengthWeeks: 4 },
  read: { title: "Read", emoji: "📚", weeklyTarget: 3, lengthWeeks: 4 },
  run: { title: "Run", emoji: "🏃", weeklyTarget: 2, lengthWeeks: 6 },
};

const GIFTS = {
  weekend: { text: "A weekend here. Bring a book.", hint: "You'll need a bag" },
  camping: { text: "One night under the stars. I'll carry the tent.", hint: "It has no ceiling" },
  picnic: { text: "Sunset picnic on this hill. I'm cooking.", hint: "Best at about 7 pm" },
  concert: {
    text: "Two tickets to the band from our first date. Yes, they're still together. So are we.",
    hint: "It's loud",
  },
};

/** Lists the events of each week, in order. The last week is the current one. */
export const listDemoWeeks = (alex: DemoActions, sam: DemoActions): DemoEvent[][] => [
  [
    ["Mon", "08:10", () => alex.startGoal(GOALS.cycle)],
    ["Mon", "08:14", () => sam.startGoal(GOALS.walk)],
    ["Mon", "08:20", () => alex.wrapDrawing("tent", GIFTS.camping)],
    ["Mon", "08:26", () => sam.wrapPhoto("sunrise", GIFTS.weekend)],
    ["Tue", "07:05", () => sam.checkIn("So this is what 7 am looks like", "sunrise")],
    ["Tue", "07:48", () => alex.sendCheer("Didn't even hear you leave")],
    ["Wed", "18:35", () => alex.checkIn("Pumped the tyres. Made it to the bridge and back")],
    ["Wed", "18:41", () => sam.sendCheer()],
    ["Thu", "07:20", () => sam.checkIn()],
    ["Sat", "09:15", () => sam.checkIn("The long way to the bakery still counts")],
    ["Sun", "11:40", () => alex.checkIn("22 km. My legs have filed a complaint", "noon")],
    ["Sun", "11:52", () => sam.sendDrawing("sun")],
  ],
  [
    ["Mon", "07:10", () => sam.checkIn("Couldn't see the end of the lane", "mist")],
    ["Tue", "18:50", () => alex.checkIn("To work and back")],
    ["Thu", "06:55", () => alex.sendNudge("Ten minutes round the block? I'll make the coffee")],
    ["Thu", "21:30", () => sam.sendPicture("Deadline week. The view from my desk", "dusk")],
    ["Sat", "17:25", () => alex.checkIn("Got up the hill without walking!", "sunset")],
    ["Sat", "17:31", () => sam.sendCheer("THE hill?!")],
    ["Sun", "20:05", () => alex.requestHint()],
    ["Sun", "20:19", () => sam.answerHint("About two hours by train")],
  ],
  [
    ["Mon", "07:00", () => sam.checkIn("Report sent. Back at it")],
    ["Mon", "07:35", () => alex.sendCheer("There you are")],
    ["Tue", "09:10", () => alex.takeRestWeek(2)],
    ["Tue", "12:45", () => sam.sendDrawing("teacup")],
    ["Wed", "07:12", () => sam.checkIn("Walked to the chemist for the patient")],
    ["Fri", "07:05", () => sam.checkIn("The heron was back", "mist")],
    ["Sun", "09:30", () => sam.checkIn("Didn't need this one. Went anyway", "noon")],
    ["Sun", "10:02", () => alex.sendCheer("Show-off")],
  ],
  [
    ["Tue", "07:08", () => sam.checkIn()],
    ["Wed", "18:20", () => alex.checkIn("Slow, but I can breathe through my nose again")],
    ["Wed", "18:24", () => sam.sendCheer()],
    ["Thu", "06:58", () => sam.checkIn("Woke up before the alarm. Who am I", "sunrise")],
    ["Fri", "13:10", () => sam.requestHint()],
    ["Fri", "13:42", () => alex.answerHint("Pack warm socks")],
    ["Sat", "08:45", () => sam.checkIn("Jogged the last bit, just to see")],
    ["Sun", "16:50", () => alex.checkIn("All the way to the reservoir", "sunset")],
    ["Sun", "17:03", () => sam.sendCheer("Presents tomorrow!")],
  ],
  [
    ["Mon", "07:40", () => alex.openGift()],
    ["Mon", "07:42", () => sam.openGift()],
    ["Mon", "19:05", () => alex.startGoal(GOALS.read)],
    ["Mon", "19:09", () => sam.startGoal(GOALS.run)],
    ["Mon", "19:20", () => alex.wrapNote(GIFTS.concert)],
    ["Mon", "19:31", () => sam.wrapPhoto("sunset", GIFTS.picnic)],
    ["Tue", "07:15", () => sam.checkIn("3 km with two walking breaks", "mist")],
    ["Tue", "07:50", () => alex.sendCheer("A runner lives here now")],
    ["Tue", "22:10", () => alex.checkIn("Started the one your mum lent us")],
    ["Thu", "18:40", () => sam.checkIn("Only one walking break", "dusk")],
    ["Fri", "18:15", () => sam.sendNudge("One chapter before dinner?")],
    ["Fri", "19:02", () => alex.checkIn("Two, actually. Sorry about the rice")],
    ["Sun", "09:10", () => alex.checkIn("In bed, with coffee")],
    ["Sun", "10:30", () => sam.checkIn("Round the lake", "noon")],
    ["Sun", "10:44", () => alex.sendCheer()],
    ["Sun", "20:30", () => alex.requestHint()],
    ["Sun", "20:36", () => sam.answerHint("You've cycled past it")],
  ],
  [
    ["Mon", "08:05", () => alex.checkIn("Nearly missed my stop")],
    ["Tue", "07:15", () => sam.checkIn("Cold, but worth the sunrise", "sunrise")],
    ["Wed", "21:40", () => alex.checkIn("Finally past the slow part", "dusk")],
    ["Wed", "21:46", () => sam.sendCheer("No spoilers, I'm next")],
  ],
];
