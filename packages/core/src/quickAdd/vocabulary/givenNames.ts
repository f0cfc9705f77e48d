/**
 * Common given names in Latin letters. In text without capitals they tell the person from an
 * unlisted noun: "karaoke 25 jenna". A name that is not here is still found by its position.
 */
const GIVEN_NAMES = `
  aaron abby adam alan alex alice alicia amanda amber amy andrew andy angela ann anna anne anthony
  ashley becky ben beth bob brad brandon brian caleb carl carol charlie charlotte chloe chris claire
  connor craig dan dana daniel danny dave david derek dylan ed eli ella ellie emily emma eric erin
  ethan evan frank gary george grace greg hannah harry heather helen henry holly ian isaac jack jacob
  jake james jamie jane jason jay jeff jen jenna jenny jess jessica jill jim joe john jon jordan josh
  julia julie justin karen kate katie kayla kelly ken kevin kim kyle laura lauren leah leo liam lily
  linda lisa liz logan lucy luke marcus mark mary matt max maya meg megan mia michael michelle mike
  molly nancy natalie nate nathan nick nicole nina noah oliver olivia owen pat patrick paul penny pete
  peter phil rachel ray rebecca rick rob ron ryan sam sara sarah scott sean sophie steph steve sue susan
  taylor ted tim tina todd tom tony tyler zach zoe

  adrian alba alberto ale alejandra alejandro alvaro ana andrea andres antonio beto camila carla
  carlos carmen checo chema chuy claudia cristina dani daniela diana diego eduardo elena fer fernanda
  fernando gabriel gaby hugo irene isabel ivan javi javier jesus jorge jose juan lalo lucia luis lupe
  lupita manu manuel marcos maria mariana mario marta martin mateo memo miguel monica nacho natalia
  nico oscar pablo paco pancho paola paty paula pedro pepe rafa raul ricardo roberto rodrigo rosa
  santi santiago sebas sergio sofi sofia tono valentina valeria victor

  abhishek aditya ajay akash aman amit anil anjali ankit arjun ashok deepak divya gaurav karan kavya
  kunal manish manoj meera mohit neha nikhil nisha pooja priya rahul raj rajesh raju rakesh ramesh
  ravi riya rohan rohit sachin sanjay shreya simran sneha sonu sumit sunil suresh varun vijay vikas
  vikram vivek yash

  abdullah adnan ahmad ahmed ahsan aisha ali amna asad ayesha bilal fahad faisal farhan fatima hamza
  hassan hina hussain ibrahim imran junaid kamran kashif khalid maryam mohamed mohammed muhammad
  mustafa omar saad salman sana talha tariq umar usman waqas yusuf zain zainab
`;

const GIVEN_NAME_KEYS = new Set(GIVEN_NAMES.trim().split(/\s+/));

export function isGivenName(key: string): boolean {
  return GIVEN_NAME_KEYS.has(key);
}
