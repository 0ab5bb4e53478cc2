<h1>Kushal · Privacy</h1>
<h4>Your data is never sold</h4>
<p>We never sell your personal data. Kushal has no adverts and no advertising trackers.</p>
<h4>Health data serves only you</h4>
<p>Readings and dose history are saved to your own profile, to show your trends and count your points. Our staff pages don't show them. Kushal reads your phone's health store only if you connect it, and never writes to it.</p>
<h4>Who sees a booking</h4>
<p>Our staff see the details, prescription and report of a booking, and your appointments and refill orders, to arrange them with the lab, provider or chemist. Card details go straight to the card processor.</p>
<h4>Camera and location</h4>
<p>A prescription that you scan for medicines is read on your phone, and the photo isn't uploaded. Your location is used to search nearby and isn't saved to your account. The map and the text reader come from Google or Apple, who may collect their own usage data.</p>
<h4>What neighbours see</h4>
<p>Nothing until you join. After that they see your display name, tier, weekly points, and the step goals, challenges and tiers you reach. Never your medicines, readings or family.</p>
<h4>Deleting your data</h4>
<p>Delete account, in Settings, erases everything, files included. We keep only payment and refund amounts, with nothing that names you.</p>
